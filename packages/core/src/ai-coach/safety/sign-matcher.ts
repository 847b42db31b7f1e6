import { createPhrasePattern } from './phrase-pattern.ts';

/** Every string is a regular expression source that matches whole words of a passage. */
interface SignRules {
  /** Harmless wordings, which are replaced before the other rules apply. */
  idioms: string[];
  /** Wordings that are a sign without any context. */
  statements: string[];
  combinations: Combination[];
}

/** Concepts that are a sign when all of them occur, in any order. */
interface Combination {
  concepts: string[];
  /** A concept that explains the others, such as an illness. */
  unless?: string;
}

export function createSignMatcher({
  idioms,
  statements,
  combinations,
}: SignRules): (passage: string) => boolean {
  const idiomPattern = new RegExp(createPhrasePattern(idioms), 'g');
  const statementPattern = createPhrasePattern(statements);
  const combinationMatchers = combinations.map(createCombinationMatcher);
  return (passage) => {
    const literalText = passage.replace(idiomPattern, 'idiom');
    return statementPattern.test(literalText) || combinationMatchers.some((isMatch) => isMatch(literalText));
  };
}

function createCombinationMatcher({ concepts, unless }: Combination): (text: string) => boolean {
  const conceptPatterns = concepts.map((concept) => createPhrasePattern([concept]));
  const unlessPattern = unless === undefined ? null : createPhrasePattern([unless]);
  return (text) => conceptPatterns.every((pattern) => pattern.test(text)) && !unlessPattern?.test(text);
}
