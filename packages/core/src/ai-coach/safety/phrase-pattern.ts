/** A lookahead for punctuation, an emoji, the end of the text or the start of another clause. */
export const END_OF_CLAUSE = String.raw`(?= ?[^\w ]|$| (?:and|but|so|i|im)\b)`;

/** Allows up to `maxWordCount` words between two parts of a phrase. */
export function allowWords(maxWordCount: number): string {
  return String.raw` (?:[\w,]+ ){0,${maxWordCount}}`;
}

/** Joins regular expression sources into one case-insensitive pattern that matches whole words. */
export function createPhrasePattern(phrases: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${phrases.join('|')})\b`, 'i');
}

/** Removes apostrophes and emphasis ("can’t" becomes "cant"). A line break becomes a full stop, a hyphen a space. */
export function normalizeText(text: string): string {
  return text
    .replace(/['‘’`*]/g, '')
    .replace(/\n+/g, '. ')
    .replace(/\bmy self\b/gi, 'myself')
    .replace(/[\s\-‐–]+/g, ' ')
    .trim();
}

/** Joins alternative regular expression sources into one. */
export function matchAny(...wordings: string[]): string {
  return `(?:${wordings.join('|')})`;
}
