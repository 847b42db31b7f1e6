// A boundary follows a line break or closing punctuation, but not a heading's colon or "approx. 520".
const SENTENCE_BOUNDARY_PATTERN = /(?<=[^:]\n)|(?<=[.!?…][*’”"')]* )(?<!\b(?:approx|e\.g|i\.e|vs)\. )/i;

/** Returns `text` without the sentences that satisfy `shouldRemove`. The result can be empty. */
export function removeSentences(text: string, shouldRemove: (sentence: string) => boolean): string {
  // The lookbehinds here and below keep the time linear in the length of a run of whitespace.
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => (shouldRemove(sentence) ? getTrailingLineBreaks(sentence) : sentence))
    .join('')
    .replace(/(?<! ) +\n/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function getTrailingLineBreaks(sentence: string): string {
  return /(?<!\n)\n*$/.exec(sentence)?.[0] ?? '';
}
