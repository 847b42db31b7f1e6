import {
  findNearestPoint,
  splitLineSegments,
  type GlucosePoint,
  type MealEntry,
  type NumberRange,
} from '@food-journal/core';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useColors } from '../../../ui/theme.ts';
import { LineSegment } from './line-segment.tsx';
import { MealMarkers } from './meal-markers.tsx';
import type { PointSelection } from './use-point-selection.ts';
import { getValueY, PLOT_HEIGHT, type ValueAxis } from './value-axis.ts';

const READING_DOT_RADIUS = 2.5;
const SELECTION_DOT_RADIUS = 5;
const BACKGROUND_CURVE_OPACITY = 0.2;

export interface GlucosePlotProps {
  points: GlucosePoint[];
  /** Faint lines behind `points`, which cannot be selected. */
  backgroundCurves?: GlucosePoint[][];
  meals: { meal: MealEntry; minutes: number }[];
  rangeMinutes: NumberRange;
  selection: PointSelection;
}

export function GlucosePlot({
  points,
  backgroundCurves = [],
  meals,
  rangeMinutes,
  selection,
  valueAxis,
}: GlucosePlotProps & { valueAxis: ValueAxis }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const spanMinutes = rangeMinutes.max - rangeMinutes.min;
  const segments = splitLineSegments(points);
  const lineSegments = segments.filter((segment) => segment.length > 1);
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();

  function getX(minutes: number): number {
    return ((minutes - rangeMinutes.min) / spanMinutes) * width;
  }

  function getY({ glucoseMgDl }: Pick<GlucosePoint, 'glucoseMgDl'>): number {
    return getValueY(valueAxis, glucoseMgDl);
  }

  /** A meal in a gap of the line is drawn on the time axis. */
  function getMealY(minutes: number): number {
    const point = findNearestPoint(points, minutes);
    return point ? getY(point) : PLOT_HEIGHT;
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    selection.selectPoint(
      findNearestPoint(points, rangeMinutes.min + (nativeEvent.locationX / width) * spanMinutes),
    );
  }

  return (
    <View
      style={styles.plot}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={selection.releasePoint}
      onResponderTerminate={() => selection.selectPoint(null)}
    >
      {width > 0 && (
        <View style={styles.layers}>
          <Svg width={width} height={PLOT_HEIGHT}>
            {valueAxis.ticks.map((tick) => (
              <Line
                key={tick.value}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
                strokeDasharray="2 4"
              />
            ))}
            {backgroundCurves.flatMap(splitLineSegments).map((segment, segmentIndex) => (
              <Polyline
                key={segmentIndex}
                points={segment.map((point) => `${getX(point.minutes)},${getY(point)}`).join(' ')}
                fill="none"
                stroke={colors.glucose}
                strokeOpacity={BACKGROUND_CURVE_OPACITY}
              />
            ))}
            {isolatedPoints.map((point, pointIndex) => (
              <Circle
                key={pointIndex}
                cx={getX(point.minutes)}
                cy={getY(point)}
                r={READING_DOT_RADIUS}
                fill={colors.glucose}
              />
            ))}
          </Svg>
          <View style={[styles.layers, styles.clipped]}>
            {lineSegments.map((segment, segmentIndex) => (
              <LineSegment
                key={segmentIndex}
                points={segment}
                rangeMinutes={rangeMinutes}
                rangeMgDl={valueAxis.rangeMgDl}
                width={width}
                height={PLOT_HEIGHT}
              />
            ))}
          </View>
          <MealMarkers
            markers={meals.map(({ meal, minutes }) => ({ meal, x: getX(minutes), y: getMealY(minutes) }))}
          />
          {selection.point && (
            <Cursor x={getX(selection.point.minutes)} y={getY(selection.point)} width={width} />
          )}
        </View>
      )}
    </View>
  );
}

function Cursor({ x, y, width }: { x: number; y: number; width: number }) {
  const colors = useColors();
  return (
    <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y2={PLOT_HEIGHT} stroke={colors.glucose} />
      <Circle
        cx={x}
        cy={y}
        r={SELECTION_DOT_RADIUS}
        fill={colors.glucose}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  // With no touchable child, a touch's locationX is relative to the plot.
  layers: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
});
