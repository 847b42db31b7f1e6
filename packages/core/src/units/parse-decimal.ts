// Spaces and apostrophes group digits in many locales and are never a decimal separator.
const SPACED_GROUP_PATTERN = /(\d)[\s'’](?=\d{3}(\D|$))/g;
const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
// Matches a number such as "1,000", whose one separator can be read as either kind.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
// The zero of the Arabic-Indic, Persian, Devanagari and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

/**
 * Parses a typed number that has either decimal separator and optional digit grouping, or returns `null`.
 * `locale` decides only the ambiguous form: "1,000" is 1000 in en-US and 1 in de-DE.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const compactText = convertToAscii(text).trim().replace(SPACED_GROUP_PATTERN, '$1');
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(compactText)?.[1];

  if (ambiguousSeparator !== getDecimalSeparator(locale)) {
    if (COMMA_GROUPED_PATTERN.test(compactText)) return Number(compactText.replaceAll(',', ''));
    if (POINT_GROUPED_PATTERN.test(compactText))
      return Number(compactText.replaceAll('.', '').replace(',', '.'));
  }
  return PLAIN_NUMBER_PATTERN.test(compactText) ? Number(compactText.replace(',', '.')) : null;
}

function getDecimalSeparator(locale: string): string {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Converts the digits and the Arabic decimal separator that localised number pads produce. */
function convertToAscii(text: string): string {
  return text.replaceAll('٫', '.').replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  });
}
