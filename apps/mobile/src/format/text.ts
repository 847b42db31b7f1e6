const NO_BREAK_SPACE = '\u00a0';

/** Joins a number and its unit with a no-break space. */
export function formatQuantity(amount: number | string, unit: string): string {
  return `${amount}${NO_BREAK_SPACE}${unit}`;
}

/** Returns "35 min", "8 h" or "7 h 20 min". */
export function formatDuration(durationMinutes: number): string {
  const roundedMinutes = Math.round(durationMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return formatQuantity(minutes, 'min');
  if (minutes === 0) return formatQuantity(hours, 'h');
  return `${formatQuantity(hours, 'h')} ${formatQuantity(minutes, 'min')}`;
}

/** Returns "1 meal" or "3 meals". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return formatQuantity(count, count === 1 ? singular : plural);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces the spaces of a short phrase, such as "64 g fat", with no-break spaces. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replace(/ /g, NO_BREAK_SPACE);
}

/** Joins the non-empty parts with a middle dot, which never starts a line. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}
