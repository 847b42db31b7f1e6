import { convertVolumeFromMl, convertVolumeToMl, type NumberRange } from '@food-journal/core';
import { VOLUME_UNIT_LABELS } from '../../../format/formatter.ts';
import { formatQuantity } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { NumberField } from '../../../ui/number-field.tsx';
import { useProfile } from '../../account/use-profile.ts';

const MIN_DISPLAYED_AMOUNT = 0.1;

interface VolumeFieldProps {
  label: string;
  /** In millilitres, as is the argument of `onChange`. */
  value: number | null | undefined;
  rangeMl: NumberRange;
  isInvalid: boolean;
  onChange: (volumeMl: number | null) => void;
  onSubmitEditing: () => void;
}

/** A volume that the user types in their own unit. While invalid, it shows `rangeMl` in that unit. */
export function VolumeField({ rangeMl, isInvalid, ...props }: VolumeFieldProps) {
  const { volumeUnit } = useProfile();
  const { formatNumberInput } = useFormatter();
  const unitLabel = VOLUME_UNIT_LABELS[volumeUnit];
  // Each limit is shown as an amount that is itself valid.
  const min = Math.max(MIN_DISPLAYED_AMOUNT, convertVolumeFromMl(rangeMl.min, volumeUnit));
  const max = Math.floor(convertVolumeFromMl(rangeMl.max, volumeUnit));

  return (
    <NumberField
      {...props}
      suffix={unitLabel}
      conversion={{
        toStoredUnit: (amount) => convertVolumeToMl(amount, volumeUnit),
        fromStoredUnit: (volumeMl) => convertVolumeFromMl(volumeMl, volumeUnit),
      }}
      error={
        isInvalid
          ? `Enter an amount between ${formatNumberInput(min)} and ${formatQuantity(formatNumberInput(max), unitLabel)}.`
          : undefined
      }
    />
  );
}
