import { describe, expect, test } from 'vitest';
import { deriveEntitlement, hasActivePlan, requiresPaywall, type JournalerRecords } from './entitlement.ts';
import { shouldWarnOfSeatExpiry, deriveSeats, type SeatRecords } from './seats.ts';
import type { Subscription } from './subscription.ts';

const NOW = new Date('2027-01-14T12:00:00.000Z');

function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    store: 'app_store',
    productId: 'base',
    status: 'active',
    periodAnchorAt: '2027-01-01T12:00:00.000Z',
    expiresAt: '2027-02-01T12:00:00.000Z',
    renewalProductId: 'base',
    ...overrides,
  };
}

function deriveJournalerEntitlement(
  subscriptions: Subscription[],
  coveringLink: JournalerRecords['coveringLink'] = null,
) {
  return deriveEntitlement({ accountType: 'journaler', subscriptions, coveringLink }, NOW);
}

function deriveCoachEntitlement(records: SeatRecords) {
  return deriveEntitlement({ accountType: 'coach', usedSeatCount: 0, ...records }, NOW);
}

describe('a journaler', () => {
  test('needs the Paywall without a subscription', () => {
    expect(requiresPaywall(deriveJournalerEntitlement([]))).toBe(true);
  });

  test.each([
    ['base', 10],
    ['coach', 40],
    ['coach_plus', 80],
  ] as const)('on %s has %i messages', (productId, messageLimit) => {
    expect(deriveJournalerEntitlement([buildSubscription({ productId })]).allowanceTerms).toMatchObject({
      messageLimit,
    });
  });

  test.each(['base', 'coach_plus'] as const)('on a %s trial has 40 messages', (productId) => {
    const entitlement = deriveJournalerEntitlement([buildSubscription({ productId, status: 'trial' })]);

    expect(entitlement.allowanceTerms).toMatchObject({ messageLimit: 40 });
  });

  test('gets the highest of two active plans', () => {
    const coachPlus = buildSubscription({ productId: 'coach_plus', expiresAt: '2027-01-20T12:00:00.000Z' });

    expect(deriveJournalerEntitlement([buildSubscription(), coachPlus]).plan).toBe('coach_plus');
  });

  test('gets no plan from a seat subscription', () => {
    expect(deriveJournalerEntitlement([buildSubscription({ productId: 'seats_5' })]).plan).toBe('none');
  });

  test('keeps the plan while a renewal is less than a day overdue', () => {
    expect(
      deriveJournalerEntitlement([buildSubscription({ expiresAt: '2027-01-13T12:00:01.000Z' })]).plan,
    ).toBe('base');
  });

  test('loses the plan when a renewal is a day overdue', () => {
    expect(
      deriveJournalerEntitlement([buildSubscription({ expiresAt: '2027-01-13T12:00:00.000Z' })]).plan,
    ).toBe('none');
  });

  test('loses a cancelled plan at its expiry', () => {
    const subscription = buildSubscription({ expiresAt: NOW.toISOString(), renewalProductId: null });

    expect(deriveJournalerEntitlement([subscription]).plan).toBe('none');
  });

  test('loses the plan at the end of the grace period', () => {
    const subscription = buildSubscription({ expiresAt: NOW.toISOString(), status: 'grace_period' });

    expect(deriveJournalerEntitlement([subscription]).plan).toBe('none');
  });
});

describe('a linked user', () => {
  const fiveSeats = { subscriptions: [buildSubscription({ productId: 'seats_5' })], trialStartedAt: null };

  test('on the last seat is a client without an allowance, even with a store plan', () => {
    const entitlement = deriveJournalerEntitlement([buildSubscription()], { linkIndex: 4, coach: fiveSeats });

    expect(entitlement).toMatchObject({ plan: 'client', source: 'coach', allowanceTerms: null });
  });

  test('beyond the last seat falls back to the store plan', () => {
    expect(deriveJournalerEntitlement([buildSubscription()], { linkIndex: 5, coach: fiveSeats }).plan).toBe(
      'base',
    );
  });

  test('needs the Paywall after the seat trial ends', () => {
    const coach = { subscriptions: [], trialStartedAt: '2027-01-07T12:00:00.000Z' };

    expect(requiresPaywall(deriveJournalerEntitlement([], { linkIndex: 0, coach }))).toBe(true);
  });
});

describe('a coach', () => {
  test('has no active plan before the first invite', () => {
    expect(hasActivePlan(deriveCoachEntitlement({ subscriptions: [], trialStartedAt: null }))).toBe(false);
  });

  test('has 3 seats for 7 days from the first invite', () => {
    const { seats } = deriveCoachEntitlement({
      subscriptions: [],
      trialStartedAt: '2027-01-10T12:00:00.000Z',
    });

    expect(seats).toMatchObject({ status: 'trial', seatCount: 3, endsAt: '2027-01-17T12:00:00.000Z' });
  });

  test('does not need the Paywall when the seats have ended', () => {
    const entitlement = deriveCoachEntitlement({
      subscriptions: [],
      trialStartedAt: '2026-12-01T12:00:00.000Z',
    });

    expect(requiresPaywall(entitlement)).toBe(false);
  });

  test.each([
    { expiresAt: '2027-01-17T12:00:00.000Z', renewalProductId: null, isWarned: true },
    { expiresAt: '2027-01-17T12:00:01.000Z', renewalProductId: null, isWarned: false },
    { expiresAt: '2027-01-15T12:00:00.000Z', renewalProductId: 'seats_5', isWarned: false },
  ] as const)(
    'has warning $isWarned for seats that expire at $expiresAt and renew as $renewalProductId',
    ({ isWarned, ...overrides }) => {
      const subscriptions = [buildSubscription({ productId: 'seats_5', ...overrides })];

      expect(shouldWarnOfSeatExpiry(deriveSeats({ subscriptions, trialStartedAt: null }, NOW), NOW)).toBe(
        isWarned,
      );
    },
  );
});
