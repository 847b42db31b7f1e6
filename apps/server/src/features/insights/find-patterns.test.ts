import { addDays, getWeekdayIndex, summarizeDays, type DailySummary } from '@food-journal/core';
import { generateDay } from '@food-journal/demo/generate-day.ts';
import { generateSyntheticDays } from '@food-journal/test/support/synthetic-days.ts';
import { describe, expect, test } from 'vitest';
import { findPatterns } from './find-patterns.ts';

function createDays(
  dayCount: number,
  getFields: (dayIndex: number, localDate: string) => Partial<DailySummary>,
) {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const localDate = addDays('2027-01-04', dayIndex);
    return { localDate, ...getFields(dayIndex, localDate) };
  });
}

/** True on half of the days, in a sequence that follows neither the week nor the previous day. */
function isSelectedDay(dayIndex: number): boolean {
  return [0, 1, 3, 6, 7, 8].includes(dayIndex % 12);
}

/** A small deterministic variation from -0.2 to 0.2. */
function getNoise(dayIndex: number): number {
  return (((dayIndex * 3) % 5) - 2) / 10;
}

function createSleepEffectDays(dayCount: number, effect: number) {
  return createDays(dayCount, (dayIndex) => ({
    sleepMinutes: isSelectedDay(dayIndex) ? 480 : 360,
    energyRating: 3 + (isSelectedDay(dayIndex) ? effect : 0) + getNoise(dayIndex),
  }));
}

describe('finds', () => {
  test('an effect, with the mean and the days of both groups', () => {
    const [pattern] = findPatterns(createSleepEffectDays(60, 1));

    expect(pattern).toMatchObject({
      factor: 'sleepMinutes',
      outcome: 'energyRating',
      threshold: 360,
      aboveThreshold: { outcomeMean: expect.closeTo(4), days: { length: 30 } },
      atOrBelowThreshold: { outcomeMean: expect.closeTo(3), days: { length: 30 } },
    });
  });

  test('an effect without any noise', () => {
    const days = createDays(30, (dayIndex) =>
      isSelectedDay(dayIndex) ? { waterMl: 2000, moodRating: 4 } : { waterMl: 1000, moodRating: 3 },
    );

    expect(findPatterns(days)).toMatchObject([{ factor: 'waterMl', outcome: 'moodRating' }]);
  });

  test("an effect on the following night's sleep", () => {
    const days = createDays(60, (dayIndex) => ({
      lastMealMinuteOfDay: isSelectedDay(dayIndex) ? 22 * 60 : 19 * 60,
      sleepMinutes: (isSelectedDay(dayIndex - 1) ? 390 : 450) + 50 * getNoise(dayIndex),
    }));

    expect(findPatterns(days)).toMatchObject([
      {
        factor: 'lastMealMinuteOfDay',
        outcome: 'sleepMinutes',
        aboveThreshold: { outcomeMean: expect.closeTo(390, -1) },
      },
    ]);
  });

  test('an effect that only the shortest quarter of the nights has', () => {
    const quarterIndexes = [0, 2, 3, 1, 1, 3, 0, 2, 2, 0, 1, 3];
    const days = createDays(60, (dayIndex) => {
      const sleepMinutes = 450 - 30 * quarterIndexes[dayIndex % 12];
      return { sleepMinutes, energyRating: (sleepMinutes === 360 ? 3 : 3.5) + getNoise(dayIndex) };
    });

    expect(findPatterns(days)).toMatchObject([{ factor: 'sleepMinutes', threshold: 360 }]);
  });

  test('one card for a pair that is significant at several thresholds', () => {
    const days = generateSyntheticDays({ seed: 1, dayCount: 180, sleepEffect: 2 });

    expect(findPatterns(days).filter(({ outcome }) => outcome === 'energyRating')).toHaveLength(1);
  });

  test('the same cards for days in any order', () => {
    const days = createSleepEffectDays(60, 1);

    expect(findPatterns(days.toReversed())).toEqual(findPatterns(days));
  });

  test('both effects of the demo journal', () => {
    const entries = createDays(180, () => ({})).flatMap(({ localDate }) => generateDay('demo', localDate));

    expect(findPatterns(summarizeDays(entries))).toMatchObject([
      { factor: 'sleepMinutes', outcome: 'energyRating' },
      { factor: 'movementMinutes', outcome: 'moodRating' },
    ]);
  });
});

describe('finds nothing', () => {
  test('in an empty journal', () => {
    expect(findPatterns([])).toEqual([]);
  });

  test('in a journal with a constant outcome', () => {
    const days = createDays(60, (dayIndex) => ({ moodRating: 3, waterMl: 1000 + 100 * dayIndex }));

    expect(findPatterns(days)).toEqual([]);
  });

  test('in a journal with a constant factor', () => {
    const days = createDays(60, (dayIndex) => ({ moodRating: 1 + (dayIndex % 5), waterMl: 1000 }));

    expect(findPatterns(days)).toEqual([]);
  });

  test('when the factor and the outcome are never on the same day', () => {
    const days = createDays(60, (dayIndex) =>
      isSelectedDay(dayIndex) ? { moodRating: 1 + (dayIndex % 5) } : { waterMl: 100 * dayIndex },
    );

    expect(findPatterns(days)).toEqual([]);
  });

  test('when a group has only 4 days', () => {
    const days = createDays(60, (dayIndex) =>
      dayIndex % 15 === 0 ? { waterMl: 3000, moodRating: 5 } : { waterMl: 1000, moodRating: 1 },
    );

    expect(findPatterns(days)).toEqual([]);
  });

  test('for a significant but small effect', () => {
    expect(findPatterns(createSleepEffectDays(180, 0.3))).toEqual([]);
  });

  test('when a few extreme days make up the difference', () => {
    const days = createDays(180, (dayIndex) => {
      const longMovementSleepMinutes = dayIndex % 24 === 1 ? 60 : 420;
      return {
        movementMinutes: isSelectedDay(dayIndex) ? 60 : 20,
        sleepMinutes: isSelectedDay(dayIndex - 1) ? longMovementSleepMinutes : 430,
      };
    });

    expect(findPatterns(days)).toEqual([]);
  });

  test('when both values only differ at weekends', () => {
    const days = createDays(90, (dayIndex, localDate) =>
      getWeekdayIndex(localDate) >= 5
        ? { sleepMinutes: 540, moodRating: 4.5 + getNoise(dayIndex) }
        : { sleepMinutes: 420, moodRating: 3 + getNoise(dayIndex) },
    );

    expect(findPatterns(days)).toEqual([]);
  });

  test('when both values only rise over time', () => {
    const days = createDays(90, (dayIndex) => ({
      waterMl: 1000 + 15 * dayIndex + (isSelectedDay(dayIndex) ? 300 : 0),
      moodRating: 2 + dayIndex / 40 + getNoise(dayIndex),
    }));

    expect(findPatterns(days)).toEqual([]);
  });
});
