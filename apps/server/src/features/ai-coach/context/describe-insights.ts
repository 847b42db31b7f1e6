import {
  computeChallengeProgress,
  type ChallengeHistory,
  type DescriptiveCard,
  type LocalDate,
  type MealGroup,
  type Pattern,
  type PatternGroup,
} from '@food-journal/core';
import {
  formatDate,
  formatGlucoseLevel,
  formatMetric,
  formatMinuteOfDay,
  joinParts,
  METRIC_LABELS,
  quoteUserText,
  type DisplaySettings,
} from './context-text.ts';

const MAX_TITLE_LENGTH = 50;

export function describePattern(pattern: Pattern, settings: DisplaySettings): string {
  const { factor, outcome, threshold } = pattern;
  const outcomeLabel = outcome === 'sleepMinutes' ? 'sleep on the following night' : METRIC_LABELS[outcome];

  function describeGroup({ outcomeMean, days }: PatternGroup): string {
    return `${formatMetric(outcome, outcomeMean, settings)} on the ${days.length} days`;
  }

  return (
    `${outcomeLabel} averaged ${describeGroup(pattern.aboveThreshold)} with ${METRIC_LABELS[factor]} over ` +
    `${formatMetric(factor, threshold, settings)}, and ${describeGroup(pattern.atOrBelowThreshold)} at or under it`
  );
}

export function describeCard(card: DescriptiveCard, settings: DisplaySettings): string {
  switch (card.type) {
    case 'favourite_meals': {
      const heading =
        card.tasteRating === null ? 'repeated meals' : `meals rated ${card.tasteRating} for taste`;
      const { majorityLocation } = card;
      return joinParts([
        `${card.mealCount} ${heading}`,
        majorityLocation && `${majorityLocation.mealCount} of them at ${majorityLocation.location}`,
        card.groups.map((group) => describeMealGroup(group, settings)).join(', '),
      ]);
    }
    case 'usual_reasons':
      return `reasons for eating: ${card.reasons.map(({ reason, mealCount }) => `${reason} ×${mealCount}`).join(', ')}`;
    case 'meal_timing':
      return joinParts([
        `median first meal ${formatMinuteOfDay(card.medianFirstMealMinuteOfDay)}`,
        `median last meal ${formatMinuteOfDay(card.medianLastMealMinuteOfDay)} (${card.dayCount} days)`,
      ]);
    case 'water':
      return `water ${formatMetric('waterMl', card.waterMl.mean, settings)} a day (${card.waterMl.dayCount} days)`;
    case 'glucose_rise': {
      const rises = card.groups.map(
        (group) =>
          `${formatGlucoseLevel(group.medianRiseMgDl, settings)} after ${describeMealGroup(group, settings)}`,
      );
      return `median glucose rise: ${rises.join(', ')}`;
    }
  }
}

export function describeChallenge(
  challenge: ChallengeHistory,
  today: LocalDate,
  settings: DisplaySettings,
): string {
  const progress = computeChallengeProgress(challenge.days, today);
  return joinParts([
    `${quoteUserText(challenge.title, MAX_TITLE_LENGTH, settings)} since ${formatDate(challenge.startedOn)}`,
    challenge.waterGoalMl !== null && `${formatMetric('waterMl', challenge.waterGoalMl, settings)} a day`,
    `current streak ${progress.currentStreakDayCount} days`,
    `longest streak ${progress.longestStreakDayCount} days`,
    `${progress.onTrackDayCount} days on track`,
  ]);
}

function describeMealGroup({ meal, mealCount }: MealGroup, settings: DisplaySettings): string {
  const itemNames = meal.items.map((item) => item.name).join(', ');
  return `${quoteUserText(itemNames, MAX_TITLE_LENGTH, settings)} ×${mealCount}`;
}
