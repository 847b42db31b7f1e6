import { SECOND_MS, type GlucosePoint } from '@food-journal/core';
import { useEffect, useState } from 'react';

const VISIBLE_AFTER_RELEASE_MS = 3 * SECOND_MS;

export interface PointSelection {
  point: GlucosePoint | null;
  selectPoint: (point: GlucosePoint | null) => void;
  releasePoint: () => void;
}

/** The touched point of a chart. It stays selected briefly after release, so that a tap can be read. */
export function usePointSelection(): PointSelection {
  const [point, setPoint] = useState<GlucosePoint | null>(null);
  const [isReleased, setIsReleased] = useState(false);

  useEffect(() => {
    if (!isReleased) return;
    const timeoutId = setTimeout(() => setPoint(null), VISIBLE_AFTER_RELEASE_MS);
    return () => clearTimeout(timeoutId);
  }, [isReleased]);

  return {
    point,
    selectPoint(touchedPoint) {
      setPoint(touchedPoint);
      setIsReleased(false);
    },
    releasePoint: () => setIsReleased(true),
  };
}
