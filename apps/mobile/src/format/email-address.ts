const ZERO_WIDTH_SPACE = '\u200b';

/** For display only: a long address then wraps after its `@` or a separator, and not inside a word. */
export function formatEmailAddress(email: string): string {
  return email.replace(/[@._+]/g, `$&${ZERO_WIDTH_SPACE}`);
}
