import type { MealEntry } from '@food-journal/core';
import { StyleSheet } from 'react-native';
import { radius, useColors } from '../../../ui/theme.ts';
import { MealPhoto } from '../../journal/meal-photo.tsx';

export const MEAL_MARKER_SIZE = 28;

interface MealMarkerProps {
  meal: MealEntry;
  x: number;
  y: number;
}

export function MealMarker({ meal, x, y }: MealMarkerProps) {
  const colors = useColors();
  const position = { left: x - MEAL_MARKER_SIZE / 2, top: y - MEAL_MARKER_SIZE / 2 };
  return (
    <MealPhoto
      meal={meal}
      size="thumbnail"
      style={[styles.marker, position, { borderColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MEAL_MARKER_SIZE,
    height: MEAL_MARKER_SIZE,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
