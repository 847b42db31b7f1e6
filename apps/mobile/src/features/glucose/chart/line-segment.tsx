import type { GlucosePoint, NumberRange } from '@food-journal/core';
import { curveMonotoneX } from 'd3-shape';
import { LineChart } from 'react-native-wagmi-charts';
import { useColors } from '../../../ui/theme.ts';

// wagmi-charts subtracts this from the height for its cursor labels; the plot clips it.
const RESERVED_LABEL_HEIGHT = 40;
const AREA_OPACITY = 0.12;

interface LineSegmentProps {
  points: GlucosePoint[];
  rangeMinutes: NumberRange;
  rangeMgDl: NumberRange;
  width: number;
  height: number;
}

/** wagmi-charts draws across gaps, so each continuous segment is a chart of its own on the same axes. */
export function LineSegment({ points, rangeMinutes, rangeMgDl, width, height }: LineSegmentProps) {
  const colors = useColors();
  const data = points.map((point) => ({ timestamp: point.minutes, value: point.glucoseMgDl }));

  return (
    <LineChart.Provider data={data} xDomain={[rangeMinutes.min, rangeMinutes.max]} yRange={rangeMgDl}>
      <LineChart
        absolute
        width={width}
        height={height + RESERVED_LABEL_HEIGHT}
        yGutter={0}
        shape={curveMonotoneX}
      >
        <LineChart.Path
          color={colors.glucose}
          width={2}
          pathProps={{ isTransitionEnabled: false, strokeLinejoin: 'round' }}
        >
          <LineChart.Gradient fill={colors.glucose} fillOpacity={AREA_OPACITY} />
        </LineChart.Path>
      </LineChart>
    </LineChart.Provider>
  );
}
