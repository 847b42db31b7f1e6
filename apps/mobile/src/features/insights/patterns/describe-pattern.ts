import type { EntryType, Pattern, PatternFactor, PatternOutcome, VolumeUnit } from '@food-journal/core';
import type { Formatter } from '../../../format/formatter.ts';
import { capitalizeText, formatCount, formatDuration } from '../../../format/text.ts';

/** Whether the reader is the journal's owner or their coach. */
export type Reader = 'owner' | 'coach';

export function getReader(clientId: string | undefined): Reader {
  return clientId === undefined ? 'owner' : 'coach';
}

interface FactorText {
  entryType: EntryType;
  topic: string;
  /** Completes "You have more energy …" for the days above, and for those at or below, the threshold. */
  aboveClause: string;
  belowClause: string;
  formatValue: (value: number) => string;
  formatGroups: (threshold: number) => [aboveLabel: string, belowLabel: string];
}

export interface PatternText {
  entryType: EntryType;
  topic: string;
  title: string;
  aboveLabel: string;
  belowLabel: string;
  outcomeName: string;
  /** Names the figure of each group. */
  outcomeLabel: string;
  formatFactor: (value: number) => string;
  formatOutcome: (value: number) => string;
}

// Every title describes the group with the higher outcome, so that no card reads as a reproach.
const OUTCOME_TEXTS: Record<PatternOutcome, { topic: string; predicate: string; label: string }> = {
  moodRating: { topic: 'mood', predicate: 'feel better', label: 'Mood, from 1 to 5' },
  energyRating: { topic: 'energy', predicate: 'have more energy', label: 'Energy, from 1 to 5' },
  sleepMinutes: { topic: 'sleep', predicate: 'sleep longer', label: 'Sleep that night' },
};

export function describePattern(
  pattern: Pattern,
  reader: Reader,
  formatter: Formatter,
  volumeUnit: VolumeUnit,
): PatternText {
  const factorText = getFactorText(pattern.factor, formatter, volumeUnit);
  const outcomeText = OUTCOME_TEXTS[pattern.outcome];
  const isAboveHigher = pattern.aboveThreshold.outcomeMean > pattern.atOrBelowThreshold.outcomeMean;
  const clause = isAboveHigher ? factorText.aboveClause : factorText.belowClause;
  const [aboveLabel, belowLabel] = factorText.formatGroups(pattern.threshold);
  return {
    entryType: factorText.entryType,
    topic: `${factorText.topic} and ${outcomeText.topic}`,
    title: `${reader === 'owner' ? 'You' : 'They'} ${outcomeText.predicate} ${clause}`,
    aboveLabel,
    belowLabel,
    outcomeName: capitalizeText(outcomeText.topic),
    outcomeLabel: outcomeText.label,
    formatFactor: factorText.formatValue,
    formatOutcome:
      pattern.outcome === 'sleepMinutes' ? formatDuration : (rating) => formatter.formatNumber(rating, 1, 1),
  };
}

/** The question with which "Ask the coach" opens the chat. */
export function buildCoachQuestion({ title }: PatternText): string {
  return `My journal shows that ${title.replace(/^You/, 'I')}. What’s one small thing I could try?`;
}

function getFactorText(factor: PatternFactor, formatter: Formatter, volumeUnit: VolumeUnit): FactorText {
  switch (factor) {
    case 'sleepMinutes':
      return {
        entryType: 'sleep',
        topic: 'Sleep',
        aboveClause: 'after longer nights',
        belowClause: 'after shorter nights',
        ...createAmountFormats(formatDuration),
      };
    case 'movementMinutes':
      return {
        entryType: 'movement',
        topic: 'Movement',
        aboveClause: 'on days with more movement',
        belowClause: 'on days with less movement',
        ...createAmountFormats(formatDuration),
      };
    case 'waterMl':
      return {
        entryType: 'water',
        topic: 'Water',
        aboveClause: 'on days with more water',
        belowClause: 'on days with less water',
        ...createAmountFormats((waterMl) => formatter.formatVolumeTotal(waterMl, volumeUnit)),
      };
    case 'firstMealMinuteOfDay':
      return createMealTimeText('first meal', formatter);
    case 'lastMealMinuteOfDay':
      return createMealTimeText('last meal', formatter);
    case 'homeMealCount':
      return {
        entryType: 'meal',
        topic: 'Meals at home',
        aboveClause: 'on days with more meals at home',
        belowClause: 'on days with fewer meals at home',
        ...createMealCountFormats('at home'),
      };
    case 'stressOrBoredomMealCount':
      return {
        entryType: 'meal',
        topic: 'Reasons for eating',
        aboveClause: 'on days with more stress or boredom eating',
        belowClause: 'on days with less stress or boredom eating',
        ...createMealCountFormats('from stress or boredom'),
      };
  }
}

type FactorFormats = Pick<FactorText, 'formatValue' | 'formatGroups'>;

function createAmountFormats(formatValue: (value: number) => string): FactorFormats {
  return {
    formatValue,
    formatGroups: (threshold) => [`Over ${formatValue(threshold)}`, `${formatValue(threshold)} or less`],
  };
}

function createMealCountFormats(qualifier: string): FactorFormats {
  return {
    formatValue: (mealCount) => `${formatCount(mealCount, 'meal')} ${qualifier}`,
    formatGroups: (threshold) => [
      `${threshold + 1} or more ${qualifier}`,
      threshold === 0 ? `None ${qualifier}` : `${threshold} or fewer ${qualifier}`,
    ],
  };
}

function createMealTimeText(mealName: string, { formatMinuteOfDay }: Formatter): FactorText {
  return {
    entryType: 'meal',
    topic: capitalizeText(mealName),
    aboveClause: `on days with a later ${mealName}`,
    belowClause: `on days with an earlier ${mealName}`,
    formatValue: (minuteOfDay) => `${capitalizeText(mealName)} at ${formatMinuteOfDay(minuteOfDay)}`,
    formatGroups: (threshold) => [
      `After ${formatMinuteOfDay(threshold)}`,
      `By ${formatMinuteOfDay(threshold)}`,
    ],
  };
}
