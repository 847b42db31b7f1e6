import type { EntryType } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../ui/card.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { spacing, useColors } from '../../ui/theme.ts';
import { ENTRY_APPEARANCES } from '../journal/labels.ts';

const CURVE_HEIGHT = 96;
const AREA_OPACITY = 0.12;
// The curve has 60 units for each of DRAWN_ENTRY_TYPES, and rises after each meal.
const DRAWN_ENTRY_TYPES: EntryType[] = ['sleep', 'meal', 'movement', 'meal', 'mood'];
const CURVE_PATH =
  'M0 68C20 72 40 66 60 69S80 72 88 66S102 14 114 14S130 72 150 74S190 64 206 66S224 28 236 28S256 62 272 66S292 68 300 66';

/** A decorative drawing of a day: a glucose line above its entries. */
export function DayIllustration() {
  const colors = useColors();
  return (
    <Card aria-hidden style={styles.card}>
      <Svg width="100%" height={CURVE_HEIGHT} viewBox={`0 0 300 ${CURVE_HEIGHT}`} preserveAspectRatio="none">
        <Path d={`${CURVE_PATH}V${CURVE_HEIGHT}H0Z`} fill={colors.glucose} fillOpacity={AREA_OPACITY} />
        <Path d={CURVE_PATH} fill="none" stroke={colors.glucose} strokeWidth={2.5} />
      </Svg>
      <View style={styles.entries}>
        {DRAWN_ENTRY_TYPES.map((type, index) => (
          <IconCircle key={index} icon={ENTRY_APPEARANCES[type].icon} tone={ENTRY_APPEARANCES[type].tone} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  entries: { flexDirection: 'row', justifyContent: 'space-around' },
});
