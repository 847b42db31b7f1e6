/** Joins regular expression sources into one case-insensitive pattern that matches whole words. */
export function createPhrasePattern(phrases: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${phrases.join('|')})\b`, 'i');
}

/** Removes apostrophes and emphasis, and turns hyphens and line breaks into spaces: "can’t" becomes "cant". */
export function normalizeText(text: string): string {
  return text
    .replace(/['‘’`*]/g, '')
    .replace(/[\s\-‐–]+/g, ' ')
    .trim();
}
