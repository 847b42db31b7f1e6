import { describe, expect, test } from 'vitest';
import { buildEntry } from '../journal/entry-rules.ts';
import { convertVolumeToMl } from '../units/volume.ts';
import { applyEntriesToHistory, computeChallengeDays } from './challenge-days.ts';
import type { Challenge, ChallengeMark } from './challenge.ts';

const homeCooking: Challenge = {
  id: 'home-cooking',
  template: 'home_cooking',
  title: 'Home cooking',
  waterGoalMl: null,
  startedOn: '2027-01-10',
  endedOn: null,
};

function createMark(localDate: string, mark: ChallengeMark, challengeId = homeCooking.id) {
  return { localDate, mark, challengeId };
}

test('makes a day off track when any of its meals is off track', () => {
  const marks = (['on', 'off', 'on'] as const).map((mark) => createMark('2027-01-10', mark));

  expect(computeChallengeDays(homeCooking, { marks, waterTotals: [] })).toEqual({ '2027-01-10': 'off' });
});

test('ignores the marks of another challenge', () => {
  const marks = [createMark('2027-01-10', 'off', 'more-veg')];

  expect(computeChallengeDays(homeCooking, { marks, waterTotals: [] })).toEqual({});
});

test('ignores marks before the start and after the end', () => {
  const challenge = { ...homeCooking, endedOn: '2027-01-10' };
  const marks = ['2027-01-09', '2027-01-10', '2027-01-11'].map((localDate) => createMark(localDate, 'on'));

  expect(computeChallengeDays(challenge, { marks, waterTotals: [] })).toEqual({ '2027-01-10': 'on' });
});

test('makes a day on track for a water goal when its total reaches the amount', () => {
  const waterGoal: Challenge = { ...homeCooking, template: 'water_goal', waterGoalMl: 2000 };
  const waterTotals = [
    { localDate: '2027-01-10', waterMl: 2000 },
    { localDate: '2027-01-11', waterMl: 1990 },
  ];

  expect(computeChallengeDays(waterGoal, { marks: [], waterTotals })).toEqual({ '2027-01-10': 'on' });
});

test('reaches a goal of 64 fl oz with four entries of 16 fl oz', () => {
  const waterGoal: Challenge = {
    ...homeCooking,
    template: 'water_goal',
    waterGoalMl: convertVolumeToMl(64, 'fl_oz'),
  };
  const waterTotals = [{ localDate: '2027-01-10', waterMl: 4 * convertVolumeToMl(16, 'fl_oz') }];

  expect(computeChallengeDays(waterGoal, { marks: [], waterTotals })).toEqual({ '2027-01-10': 'on' });
});

describe('applyEntriesToHistory', () => {
  const week = { from: '2027-01-11', to: '2027-01-17' };
  const onTrackMeal = buildEntry({
    id: 'meal',
    type: 'meal',
    occurredAt: '2027-01-14T12:00:00Z',
    utcOffsetMinutes: 0,
    challengeMarks: [{ challengeId: homeCooking.id, mark: 'on' }],
  });

  test('replaces the days of a complete range and keeps the others', () => {
    const history = {
      ...homeCooking,
      days: { '2027-01-10': 'on', '2027-01-12': 'on', '2027-01-14': 'off' } as const,
    };

    expect(applyEntriesToHistory(history, [onTrackMeal], [week]).days).toEqual({
      '2027-01-10': 'on',
      '2027-01-14': 'on',
    });
  });

  test('adds a mark outside the complete ranges', () => {
    const history = { ...homeCooking, days: {} };

    expect(applyEntriesToHistory(history, [onTrackMeal], []).days).toEqual({ '2027-01-14': 'on' });
  });

  test('keeps a day off track when only some of its meals are known', () => {
    const history = { ...homeCooking, days: { '2027-01-14': 'off' } as const };

    expect(applyEntriesToHistory(history, [onTrackMeal], []).days).toEqual({ '2027-01-14': 'off' });
  });
});
