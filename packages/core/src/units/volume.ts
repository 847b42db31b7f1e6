import type { VolumeUnit } from '../account/profile.ts';

const ML_PER_US_FL_OZ = 29.5735;

/** Converts to whole millilitres, the stored unit. */
export function convertVolumeToMl(amount: number, unit: VolumeUnit): number {
  return Math.round(unit === 'fl_oz' ? amount * ML_PER_US_FL_OZ : amount);
}

/** Converts to `unit` at its displayed precision: whole millilitres, or tenths of a fluid ounce. */
export function convertVolumeFromMl(volumeMl: number, unit: VolumeUnit): number {
  return unit === 'fl_oz' ? Math.round((volumeMl / ML_PER_US_FL_OZ) * 10) / 10 : Math.round(volumeMl);
}
