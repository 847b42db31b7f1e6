import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { spacing, typography, useColors } from '../../../ui/theme.ts';
import { useGlucoseUnit } from '../use-glucose-unit.ts';
import { GlucosePlot, type GlucosePlotProps } from './glucose-plot.tsx';
import { createValueAxis, getValueY } from './value-axis.ts';

const VALUE_AXIS_WIDTH = 32;
// The labels have fixed positions; the summary and the touched value scale fully.
const MAX_AXIS_FONT_SCALE = 1.2;

interface GlucoseChartProps extends GlucosePlotProps {
  /** Each label starts one of equal divisions of `rangeMinutes`. */
  timeLabels: string[];
  /** Replaces the chart for a screen reader. */
  summary: string;
}

export function GlucoseChart({ timeLabels, summary, ...plotProps }: GlucoseChartProps) {
  const colors = useColors();
  const unit = useGlucoseUnit();
  const valueAxis = createValueAxis(
    [plotProps.points, ...(plotProps.backgroundCurves ?? [])].flat().map((point) => point.glucoseMgDl),
    unit,
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <GlucosePlot {...plotProps} valueAxis={valueAxis} />
      {valueAxis.ticks.map((tick) => (
        <View key={tick.value} style={[styles.valueLabel, { top: getValueY(valueAxis, tick.glucoseMgDl) }]}>
          <AxisLabel text={String(tick.value)} />
        </View>
      ))}
      <View style={[styles.timeAxis, { borderColor: colors.border }]}>
        {timeLabels.map((label) => (
          <View key={label} style={[styles.timeLabel, { borderColor: colors.border }]}>
            <AxisLabel text={label} />
          </View>
        ))}
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { paddingRight: VALUE_AXIS_WIDTH },
  valueLabel: { position: 'absolute', right: 0, marginTop: -typography.caption.lineHeight / 2 },
  timeAxis: { flexDirection: 'row', borderTopWidth: 1 },
  timeLabel: { flex: 1, paddingTop: spacing.xs, paddingLeft: 3, borderLeftWidth: 1 },
});
