import type { MealEntry } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../../ui/theme.ts';
import { MealPhoto } from '../../journal/meal-photo.tsx';
import { PLOT_HEIGHT } from './value-axis.ts';

const MEAL_PHOTO_SIZE = 26;
const MEAL_DOT_SIZE = 10;
const MIN_PHOTO_DISTANCE = 1.5 * MEAL_PHOTO_SIZE;

interface MealMarker {
  meal: MealEntry;
  x: number;
  y: number;
}

/** Shows each meal as its photo, or as a dot where a row of photos would hide the line. */
export function MealMarkers({ markers }: { markers: MealMarker[] }) {
  const colors = useColors();
  const photoMarkers = selectSpacedMarkers(markers);
  const dotMarkers = markers.filter((marker) => !photoMarkers.includes(marker));
  const outline = { borderColor: colors.surface };

  return (
    <>
      {dotMarkers.map((marker) => (
        <View
          key={marker.meal.id}
          style={[
            styles.marker,
            getFrame(marker, MEAL_DOT_SIZE),
            outline,
            { backgroundColor: colors.accent },
          ]}
        />
      ))}
      {photoMarkers.map((marker) => (
        <MealPhoto
          key={marker.meal.id}
          meal={marker.meal}
          size="thumbnail"
          style={[styles.marker, getFrame(marker, MEAL_PHOTO_SIZE), outline]}
        />
      ))}
    </>
  );
}

function selectSpacedMarkers(markers: MealMarker[]): MealMarker[] {
  const spacedMarkers: MealMarker[] = [];
  for (const marker of [...markers].sort((first, second) => first.x - second.x)) {
    const previousX = spacedMarkers.at(-1)?.x ?? -Infinity;
    if (marker.x - previousX >= MIN_PHOTO_DISTANCE) spacedMarkers.push(marker);
  }
  return spacedMarkers;
}

function getFrame({ x, y }: MealMarker, size: number) {
  return { left: x - size / 2, top: Math.min(y - size / 2, PLOT_HEIGHT - size), width: size, height: size };
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', borderWidth: 2, borderRadius: radius.full },
});
