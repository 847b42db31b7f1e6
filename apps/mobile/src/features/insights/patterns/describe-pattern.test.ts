import type { Pattern } from '@food-journal/core';
import { normalizeSpaces } from '@food-journal/test/support/normalize-spaces.ts';
import { expect, test } from 'vitest';
import { createFormatter } from '../../../format/formatter.ts';
import { buildCoachQuestion, describePattern, type Reader } from './describe-pattern.ts';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });

function createPatternText(fields: Partial<Pattern>, reader: Reader = 'owner') {
  const pattern: Pattern = {
    factor: 'sleepMinutes',
    outcome: 'energyRating',
    threshold: 420,
    aboveThreshold: { outcomeMean: 3.8, days: [] },
    atOrBelowThreshold: { outcomeMean: 2.9, days: [] },
    ...fields,
  };
  return describePattern(pattern, reader, formatter, 'fl_oz');
}

test('describes the group above the threshold when its outcome is higher', () => {
  expect(createPatternText({}).title).toBe('You have more energy after longer nights');
});

test('describes the group below the threshold when its outcome is higher', () => {
  const { title } = createPatternText({
    factor: 'lastMealMinuteOfDay',
    outcome: 'sleepMinutes',
    aboveThreshold: { outcomeMean: 400, days: [] },
    atOrBelowThreshold: { outcomeMean: 450, days: [] },
  });

  expect(title).toBe('You sleep longer on days with an earlier last meal');
});

test('uses the third person for a coach', () => {
  expect(createPatternText({}, 'coach').title).toBe('They have more energy after longer nights');
});

test("states a water threshold in the reader's unit", () => {
  expect(normalizeSpaces(createPatternText({ factor: 'waterMl', threshold: 1500 }).aboveLabel)).toBe(
    'Over 50.7 fl oz',
  );
});

test('asks the coach in the first person', () => {
  expect(buildCoachQuestion(createPatternText({}))).toContain('I have more energy after longer nights');
});
