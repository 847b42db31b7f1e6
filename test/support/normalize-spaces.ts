/** Replaces no-break spaces with ordinary ones, as the matchers of Testing Library and Playwright do. */
export function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}
