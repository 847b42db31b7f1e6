const MAX_LINE_GAP_MINUTES = 20;

/** A glucose value on a chart whose time axis is in minutes. */
export interface GlucosePoint {
  minutes: number;
  glucoseMgDl: number;
}

/**
 * Splits chronological `points` into runs that a chart draws as continuous lines. A run ends at a gap
 * of over 20 minutes, and where wall-clock time moves backwards.
 */
export function splitLineSegments<Point extends GlucosePoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  let previousMinutes = -Infinity;
  for (const point of points) {
    const gapMinutes = point.minutes - previousMinutes;
    if (gapMinutes > MAX_LINE_GAP_MINUTES || gapMinutes < 0) segments.push([]);
    segments.at(-1)?.push(point);
    previousMinutes = point.minutes;
  }
  return segments;
}

/** Returns the point nearest to `minutes`, or `null` when `minutes` is inside a gap of the line. */
export function findNearestPoint<Point extends GlucosePoint>(
  points: readonly Point[],
  minutes: number,
): Point | null {
  let nearestPoint: Point | null = null;
  let nearestDistanceMinutes = MAX_LINE_GAP_MINUTES / 2;
  for (const point of points) {
    const distanceMinutes = Math.abs(point.minutes - minutes);
    if (distanceMinutes <= nearestDistanceMinutes) {
      nearestPoint = point;
      nearestDistanceMinutes = distanceMinutes;
    }
  }
  return nearestPoint;
}
