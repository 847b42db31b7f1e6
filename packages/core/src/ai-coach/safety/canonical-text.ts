import { normalizeText } from './phrase-pattern.ts';

/** Reduces the spellings of one meaning to one, so that a pattern need not list them. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should)nt\b/g, '$1 not'],
  [/\b(?:cant|cannot)\b/g, 'can not'],
  [/\bwont\b/g, 'will not'],
  [/\bim\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/\bid\b/g, 'i would'],
  [/\blifes\b/g, 'life is'],
  [/\bwann?a\b/g, 'want to'],
  [/\bdiee+\b/g, 'die'],
  [/\bkil\b/g, 'kill'],
  [/\bdis+ap+ear/g, 'disappear'],
  [/\bgonna\b/g, 'going to'],
  [/\bno ?one\b/g, 'nobody'],
  [/\bany more\b/g, 'anymore'],
  [/\bfor ever\b/g, 'forever'],
  [/\btill?\b/g, 'until'],
  [/\bk?cal(?:orie)?s?\b|(?<=\d)k?cal(?:orie)?s?\b/g, ' calories'],
  [
    /\b(?:really|just|honestly|actually|even|very|literally|simply|truly|totally|absolutely|such|fucking)\b/g,
    '',
  ],
  [/ +/g, ' '],
];

/** Returns `text` in lower case, with contractions expanded and intensifiers removed. */
export function canonicalizeText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(text).toLowerCase(),
  ).trim();
}
