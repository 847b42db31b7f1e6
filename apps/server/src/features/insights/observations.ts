import {
  getDaysBetween,
  getWeekdayIndex,
  type DailySummary,
  type PatternDay,
  type PatternFactor,
  type PatternOutcome,
} from '@food-journal/core';

const SATURDAY_INDEX = 5;

/** Summaries in chronological order, keyed by the number of days since the first. */
export type DaysByIndex = ReadonlyMap<number, DailySummary>;

/** A day that has both a factor and an outcome, with what else could explain the outcome. */
export interface Observation extends PatternDay {
  dayIndex: number;
  isWeekend: boolean;
  previousFactorValue: number | undefined;
  previousOutcomeValue: number | undefined;
}

export function indexDays(days: DailySummary[]): DaysByIndex {
  const sortedDays = days.toSorted((first, second) => first.localDate.localeCompare(second.localDate));
  const firstDate = sortedDays[0]?.localDate;
  if (firstDate === undefined) return new Map();
  return new Map(sortedDays.map((day) => [getDaysBetween(firstDate, day.localDate), day]));
}

export function listObservations(
  days: DaysByIndex,
  factor: PatternFactor,
  outcome: PatternOutcome,
): Observation[] {
  // Sleep belongs to the date of waking, so the night that follows a day is in the next day's summary.
  const outcomeOffset = outcome === 'sleepMinutes' ? 1 : 0;
  return [...days].flatMap(([dayIndex, factorDay]) => {
    const outcomeDay = days.get(dayIndex + outcomeOffset);
    const factorValue = factorDay[factor];
    const outcomeValue = outcomeDay?.[outcome];
    if (outcomeDay === undefined || factorValue === undefined || outcomeValue === undefined) return [];
    return {
      localDate: factorDay.localDate,
      factorValue,
      outcomeValue,
      dayIndex,
      isWeekend: getWeekdayIndex(outcomeDay.localDate) >= SATURDAY_INDEX,
      previousFactorValue: days.get(dayIndex - 1)?.[factor],
      previousOutcomeValue: days.get(dayIndex + outcomeOffset - 1)?.[outcome],
    };
  });
}
