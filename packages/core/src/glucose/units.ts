import type { GlucoseUnit } from '../account/profile.ts';

const MG_DL_PER_MMOL_L = 18.0156;

/** The ISO 3166 regions where glucose meters usually show mmol/L. */
const MMOL_L_REGION_CODES = new Set(
  'AU BA BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA'.split(
    ' ',
  ),
);

export const GLUCOSE_UNIT_LABELS: Record<GlucoseUnit, string> = { mg_dl: 'mg/dL', mmol_l: 'mmol/L' };

export function getDefaultGlucoseUnit(regionCode: string | null): GlucoseUnit {
  return regionCode !== null && MMOL_L_REGION_CODES.has(regionCode) ? 'mmol_l' : 'mg_dl';
}

/** Converts to whole mg/dL, the stored unit. */
export function convertGlucoseToMgDl(amount: number, unit: GlucoseUnit): number {
  return Math.round(unit === 'mmol_l' ? amount * MG_DL_PER_MMOL_L : amount);
}

/** Converts to `unit` at its displayed precision: whole mg/dL, or tenths of a mmol/L. */
export function convertGlucoseFromMgDl(glucoseMgDl: number, unit: GlucoseUnit): number {
  return unit === 'mmol_l' ? Math.round((glucoseMgDl / MG_DL_PER_MMOL_L) * 10) / 10 : Math.round(glucoseMgDl);
}

/** Returns the number alone, such as `110` or `6.1`. */
export function formatGlucoseValue(glucoseMgDl: number, unit: GlucoseUnit, locale: string): string {
  const minimumFractionDigits = unit === 'mmol_l' ? 1 : 0;
  return convertGlucoseFromMgDl(glucoseMgDl, unit).toLocaleString(locale, { minimumFractionDigits });
}

/** Returns the number with its unit, such as `110 mg/dL` or `6.1 mmol/L`. */
export function formatGlucose(glucoseMgDl: number, unit: GlucoseUnit, locale: string): string {
  return `${formatGlucoseValue(glucoseMgDl, unit, locale)} ${GLUCOSE_UNIT_LABELS[unit]}`;
}
