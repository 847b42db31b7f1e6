import {
  formatGlucose,
  formatGlucoseValue,
  getDefaultGlucoseUnit,
  GLUCOSE_UNIT_LABELS,
  type GlucoseUnit,
} from '@food-journal/core';
import { useLocale } from '../../format/locale-provider.tsx';
import { preventLineBreaks } from '../../format/text.ts';
import { useProfile } from '../account/use-profile.ts';

/** The signed-in user's setting, or the default of the device's region. */
export function useGlucoseUnit(): GlucoseUnit {
  const { regionCode } = useLocale();
  return useProfile().glucoseUnit ?? getDefaultGlucoseUnit(regionCode);
}

export function useGlucoseFormatter() {
  const { languageTag } = useLocale();
  const unit = useGlucoseUnit();
  return {
    unitLabel: GLUCOSE_UNIT_LABELS[unit],
    formatValue: (glucoseMgDl: number) => formatGlucoseValue(glucoseMgDl, unit, languageTag),
    formatValueWithUnit: (glucoseMgDl: number) =>
      preventLineBreaks(formatGlucose(glucoseMgDl, unit, languageTag)),
  };
}
