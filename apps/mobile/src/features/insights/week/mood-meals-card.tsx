import { RATING_RANGE, summarizePeriod, type DailySummary } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatCount, joinDetails } from '../../../format/text.ts';
import { MoodFace } from '../../../ui/mood-face.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import type { JournalMeal } from '../../journal/data/apply-pending-mutations.ts';
import { ENERGY_OPTIONS, getRatingLabel, MOOD_OPTIONS } from '../../journal/labels.ts';
import { MealPhoto } from '../../journal/meal-photo.tsx';
import { ChartLabel } from '../chart-label.tsx';
import { WeekChartCard, type WeekChartProps } from './week-chart-card.tsx';

const FACE_SIZE = 26;
const PLOT_HEIGHT = 90;
const LINE_OPACITY = 0.45;
const MAX_PHOTO_COUNT = 4;

interface MoodMealsCardProps extends WeekChartProps {
  /** Newest first. */
  meals: JournalMeal[];
}

export function MoodMealsCard({ days, meals, onOpenDay }: MoodMealsCardProps) {
  const { moodRating, mealCount } = summarizePeriod(days);
  const summary = joinDetails([
    moodRating && `${getMoodLabel(moodRating.mean)} over ${formatCount(moodRating.dayCount, 'day')}`,
    mealCount > 0 && formatCount(mealCount, 'meal'),
  ]);

  return (
    <WeekChartCard
      entryType="mood"
      title="Mood and meals"
      summary={summary || 'Nothing logged'}
      days={days}
      background={moodRating && <MoodLine days={days} />}
      describeDay={describeMoodAndMeals}
      onOpenDay={onOpenDay}
      renderColumn={(day) => (
        <View style={styles.column}>
          {moodRating && <MoodPoint rating={day.moodRating} />}
          <MealPhotos meals={meals.filter((meal) => meal.localDate === day.localDate).reverse()} />
        </View>
      )}
    />
  );
}

function getMoodLabel(meanRating: number): string {
  return getRatingLabel(MOOD_OPTIONS, Math.round(meanRating));
}

function describeMoodAndMeals({ moodRating, energyRating, mealCount }: DailySummary): string {
  return joinDetails([
    moodRating !== undefined && `Mood ${getMoodLabel(moodRating).toLowerCase()}`,
    energyRating !== undefined &&
      `Energy ${getRatingLabel(ENERGY_OPTIONS, Math.round(energyRating)).toLowerCase()}`,
    mealCount !== undefined && formatCount(mealCount, 'meal'),
  ]);
}

/** Returns the distance of a face's centre from the top of the plot. */
function getRatingY(rating: number): number {
  const fractionFromTop = (RATING_RANGE.max - rating) / (RATING_RANGE.max - RATING_RANGE.min);
  return FACE_SIZE / 2 + fractionFromTop * (PLOT_HEIGHT - FACE_SIZE);
}

/** Joins the moods of consecutive days, and leaves a gap at a day without one. */
function MoodLine({ days }: Pick<WeekChartProps, 'days'>) {
  const colors = useColors();

  function getColumnX(dayIndex: number): string {
    return `${((dayIndex + 0.5) / days.length) * 100}%`;
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {days.map(({ localDate, moodRating }, dayIndex) => {
          const nextRating = days[dayIndex + 1]?.moodRating;
          if (moodRating === undefined || nextRating === undefined) return null;
          return (
            <Line
              key={localDate}
              x1={getColumnX(dayIndex)}
              y1={getRatingY(moodRating)}
              x2={getColumnX(dayIndex + 1)}
              y2={getRatingY(nextRating)}
              stroke={colors.mood}
              strokeOpacity={LINE_OPACITY}
              strokeWidth={2}
            />
          );
        })}
      </Svg>
    </View>
  );
}

function MoodPoint({ rating }: { rating: number | undefined }) {
  return (
    <View style={styles.plot}>
      {rating !== undefined && (
        <View style={{ marginTop: getRatingY(rating) - FACE_SIZE / 2 }}>
          <MoodFace rating={rating} size={FACE_SIZE} />
        </View>
      )}
    </View>
  );
}

function MealPhotos({ meals }: { meals: JournalMeal[] }) {
  const hiddenCount = meals.length - MAX_PHOTO_COUNT;
  return (
    <>
      {meals.slice(0, MAX_PHOTO_COUNT).map((meal) => (
        <MealPhoto key={meal.id} meal={meal} size="thumbnail" style={styles.photo} />
      ))}
      {hiddenCount > 0 && <ChartLabel text={`+${hiddenCount}`} />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingHorizontal: spacing.xs / 2 },
  plot: { alignItems: 'center', height: PLOT_HEIGHT },
  photo: { aspectRatio: 1, borderRadius: radius.small },
});
