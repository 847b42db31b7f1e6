import type { Entry } from '@food-journal/core';

const MAX_TERM_LENGTH = 40;
// Scripts that are written without spaces contribute one term per character.
const UNSPACED_CHARACTER_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/gu;
// Letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Splits `text` into distinct lower-case words without accents. A term holds only letters, digits or one emoji. */
export function extractSearchTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
  const words = normalizedText.match(/[\p{Letter}\p{Number}]+|\p{Extended_Pictographic}/gu) ?? [];
  return [...new Set(words.map((word) => Array.from(word).slice(0, MAX_TERM_LENGTH).join('')))];
}

/** Returns the `tsvector` literal of a meal or mood, or `null` when the entry has no searchable text. */
export function buildSearchVector(userId: string, entry: Entry): string | null {
  const terms = extractSearchTerms(listSearchableTexts(entry).join(' '));
  return terms.length === 0 ? null : terms.map((term) => buildLexeme(userId, term)).join(' ');
}

/** Returns the `tsquery` literal that matches when every one of `terms` starts a word. */
export function buildSearchQuery(userId: string, terms: string[]): string {
  return terms.map((term) => `${buildLexeme(userId, term)}:*`).join(' & ');
}

// The prefix partitions the shared index by user, so other users' matches do not slow a search.
function buildLexeme(userId: string, term: string): string {
  return `'${userId.slice(0, 8)}${term}'`;
}

function listSearchableTexts(entry: Entry): (string | null)[] {
  if (entry.type === 'meal') return [...entry.items.map((item) => item.name), entry.feelingAfter, entry.note];
  if (entry.type === 'mood') return [...entry.tags, entry.note];
  return [];
}
