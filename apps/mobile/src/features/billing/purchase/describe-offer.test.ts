import type { ProductId, Subscription } from '@food-journal/core';
import { normalizeSpaces } from '@food-journal/test/support/normalize-spaces.ts';
import { expect, test } from 'vitest';
import { describeOffer } from './describe-offer.ts';

function getTerms(id: ProductId, overrides: Partial<Subscription> = {}): string {
  const current: Subscription = {
    store: 'app_store',
    productId: 'coach',
    status: 'active',
    periodAnchorAt: '2027-01-03T12:00:00.000Z',
    expiresAt: '2027-02-03T12:00:00.000Z',
    renewalProductId: 'coach',
    ...overrides,
  };
  const offer = describeOffer({ id, displayPrice: '£5', hasFreeTrial: false }, current, () => '3 February');
  return normalizeSpaces(offer.terms);
}

test('dates the first payment of a trial', () => {
  expect(getTerms('coach', { status: 'trial' })).toBe('Your first payment is on 3 February.');
});

test('says when a cancelled plan ends', () => {
  expect(getTerms('coach', { renewalProductId: null })).toBe('Otherwise it ends on 3 February.');
});

test('names the plan that follows a downgrade', () => {
  expect(getTerms('coach', { renewalProductId: 'base' })).toBe('Otherwise it changes to Base on 3 February.');
});

test('prices a downgrade from the renewal', () => {
  expect(getTerms('base')).toBe('£5 a month from 3 February. Renews until you cancel.');
});

test('prices an upgrade from today', () => {
  expect(getTerms('coach_plus')).toBe('£5 a month from today. Renews until you cancel.');
});

test('says that an upgrade ends a running trial', () => {
  expect(getTerms('coach_plus', { status: 'trial' })).toContain('ends your free trial');
});
