/** Returns "35 min", "8 h" or "7 h 20 min". */
export function formatDuration(durationMinutes: number): string {
  const roundedMinutes = Math.round(durationMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "1 meal" or "3 meals". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces the spaces of a short phrase, such as "64 g fat", with no-break spaces. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replace(/ /g, '\u00a0');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
