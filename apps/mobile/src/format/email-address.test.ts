import { expect, test } from 'vitest';
import { formatEmailAddress } from './email-address.ts';

test('allows a line break between the words of an address', () => {
  const words = formatEmailAddress('ada_king.lovelace@example.com').split('\u200b');

  expect(words).toEqual(['ada_', 'king.', 'lovelace@', 'example.com']);
});
