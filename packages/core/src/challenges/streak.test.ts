import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time/local-date.ts';
import type { ChallengeDays, ChallengeMark } from './challenge.ts';
import { computeChallengeProgress } from './streak.ts';

const TODAY = '2028-03-10';

type DayMark = ChallengeMark | undefined;

/** The last of `marks` is the mark of TODAY. */
function createDays(marks: DayMark[]): ChallengeDays {
  return Object.fromEntries(
    marks.flatMap((mark, index) => (mark ? [[addDays(TODAY, index + 1 - marks.length), mark]] : [])),
  );
}

function computeProgress(marks: DayMark[]) {
  return computeChallengeProgress(createDays(marks), TODAY);
}

test('counts consecutive on-track days up to today', () => {
  expect(computeProgress(['on', 'on', 'on']).currentStreakDayCount).toBe(3);
});

test('keeps the streak while today has no mark', () => {
  expect(computeProgress(['on', 'on', undefined]).currentStreakDayCount).toBe(2);
});

test('ends the streak once a day without a mark is over', () => {
  expect(computeProgress(['on', 'on', undefined, undefined]).currentStreakDayCount).toBe(0);
});

test('resets only the current streak when today is off track', () => {
  expect(computeProgress(['on', 'on', 'off'])).toEqual({
    currentStreakDayCount: 0,
    longestStreakDayCount: 2,
    onTrackDayCount: 2,
  });
});

test('ignores a date after today', () => {
  const days = { [addDays(TODAY, 1)]: 'on' } as const;

  expect(computeChallengeProgress(days, TODAY).onTrackDayCount).toBe(0);
});

describe('for any history', () => {
  const marksArbitrary = fc.array(fc.constantFrom<DayMark>('on', 'on', 'on', 'off', undefined), {
    maxLength: 120,
    size: 'max',
  });

  function assertProperty(checkMarks: (marks: DayMark[]) => void): void {
    fc.assert(fc.property(marksArbitrary, checkMarks), { seed: 1, numRuns: 200 });
  }

  function listRunLengths(marks: DayMark[]): number[] {
    const text = marks.map((mark) => (mark === 'on' ? 'x' : ' ')).join('');
    return text.split(' ').map((run) => run.length);
  }

  test('the longest streak is the longest run of on-track days', () => {
    assertProperty((marks) => {
      expect(computeProgress(marks).longestStreakDayCount).toBe(Math.max(...listRunLengths(marks)));
    });
  });

  test('the streak of an unmarked today is the run that ends yesterday', () => {
    assertProperty((marks) => {
      expect(computeProgress([...marks, undefined]).currentStreakDayCount).toBe(listRunLengths(marks).at(-1));
    });
  });

  test('marking today on track adds one day to the streak', () => {
    assertProperty((marks) => {
      const previousDayCount = computeProgress([...marks, undefined]).currentStreakDayCount;

      expect(computeProgress([...marks, 'on']).currentStreakDayCount).toBe(previousDayCount + 1);
    });
  });

  test('marking today off track changes nothing but the current streak', () => {
    assertProperty((marks) => {
      const previousProgress = computeProgress([...marks, undefined]);

      expect(computeProgress([...marks, 'off'])).toEqual({ ...previousProgress, currentStreakDayCount: 0 });
    });
  });

  test('the order of the dates has no effect', () => {
    assertProperty((marks) => {
      const reversedDays = Object.fromEntries(Object.entries(createDays(marks)).reverse());

      expect(computeChallengeProgress(reversedDays, TODAY)).toEqual(computeProgress(marks));
    });
  });
});
