import {
  convertGlucoseFromMgDl,
  convertGlucoseToMgDl,
  type GlucoseUnit,
  type NumberRange,
} from '@food-journal/core';

export const PLOT_HEIGHT = 84;
// A fixed minimum extent keeps a small variation from looking like a spike.
const MIN_EXTENT_MG_DL = { min: 70, max: 140 };
const PADDING_MG_DL = 8;
const MAX_TICK_COUNT = 3;
const TICK_STEPS: Record<GlucoseUnit, number[]> = { mg_dl: [40, 50, 100, 200], mmol_l: [2, 3, 5, 10] };

export interface ValueAxis {
  rangeMgDl: NumberRange;
  /** Round values in the display unit. */
  ticks: { value: number; glucoseMgDl: number }[];
}

export function createValueAxis(valuesMgDl: readonly number[], unit: GlucoseUnit): ValueAxis {
  const rangeMgDl = {
    min: Math.min(MIN_EXTENT_MG_DL.min, ...valuesMgDl.map((value) => value - PADDING_MG_DL)),
    max: Math.max(MIN_EXTENT_MG_DL.max, ...valuesMgDl.map((value) => value + PADDING_MG_DL)),
  };
  const range = {
    min: convertGlucoseFromMgDl(rangeMgDl.min, unit),
    max: convertGlucoseFromMgDl(rangeMgDl.max, unit),
  };
  const tickValues = TICK_STEPS[unit]
    .map((step) => listMultiples(step, range))
    .find((values) => values.length <= MAX_TICK_COUNT);
  return {
    rangeMgDl,
    ticks: (tickValues ?? []).map((value) => ({ value, glucoseMgDl: convertGlucoseToMgDl(value, unit) })),
  };
}

/** Returns the distance of `glucoseMgDl` from the top of the plot. */
export function getValueY({ rangeMgDl }: ValueAxis, glucoseMgDl: number): number {
  return ((rangeMgDl.max - glucoseMgDl) / (rangeMgDl.max - rangeMgDl.min)) * PLOT_HEIGHT;
}

function listMultiples(step: number, { min, max }: NumberRange): number[] {
  const firstFactor = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstFactor + 1 },
    (_, index) => (firstFactor + index) * step,
  );
}
