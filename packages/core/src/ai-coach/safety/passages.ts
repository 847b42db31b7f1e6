import { normalizeText } from './phrase-pattern.ts';

/** Reduces the spellings of one meaning to one, so that a concept need not list them. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should)nt\b/g, '$1 not'],
  [/\b(?:cant|cannot)\b/g, 'can not'],
  [/\bwont\b/g, 'will not'],
  [/\bim\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/\bid\b/g, 'i would'],
  [/\blifes\b/g, 'life is'],
  [/\bwann?a\b/g, 'want to'],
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

/** Returns each sentence joined to the next, since a sign can span two: "I ate it all. I hate myself." */
export function splitIntoPassages(text: string): string[] {
  const canonicalText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(text).toLowerCase(),
  );
  const sentences = canonicalText.trim().split(/(?<=[.!?]) /);
  return sentences.map((_sentence, index) => sentences.slice(index, index + 2).join(' '));
}
