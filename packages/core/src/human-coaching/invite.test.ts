import { expect, test } from 'vitest';
import { parseInput } from '../api/parse-input.ts';
import { INVITE_CODE_ALPHABET, inviteCodeInputSchema } from './invite.ts';

test('ignores the case and spaces of a code', () => {
  expect(parseInput(inviteCodeInputSchema, { code: ' k7m 4xq ' })).toEqual({ code: 'K7M4XQ' });
});

test.each(['K7M4X', 'K7M4XQQ', 'K7M4X!', ''])('rejects the code "%s"', (code) => {
  expect(() => parseInput(inviteCodeInputSchema, { code })).toThrow(/code/);
});

test('has no look-alike characters in the alphabet', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});
