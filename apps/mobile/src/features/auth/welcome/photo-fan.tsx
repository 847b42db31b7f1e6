import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import bowlPhoto from '../../../../assets/welcome/avocado-chickpea-bowl.jpg';
import pancakesPhoto from '../../../../assets/welcome/berry-pancakes.jpg';
import soupPhoto from '../../../../assets/welcome/tomato-soup.jpg';
import { radius, shadows, spacing, useColors } from '../../../ui/theme.ts';
import { useIsCompactWindow } from '../../../ui/use-is-compact-window.ts';

/** Three overlapping meal photos; decorative. */
export function PhotoFan() {
  const isCompact = useIsCompactWindow();
  return (
    <View aria-hidden style={[styles.fan, isCompact ? styles.compactFan : styles.regularFan]}>
      <FramedPhoto source={pancakesPhoto} style={styles.left} />
      <FramedPhoto source={soupPhoto} style={styles.right} />
      <FramedPhoto source={bowlPhoto} style={styles.center} />
    </View>
  );
}

function FramedPhoto({ source, style }: { source: number; style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      <Image source={source} alt="" style={styles.photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', width: '100%', aspectRatio: 1.9 },
  regularFan: { maxWidth: 360, marginTop: spacing.sm },
  compactFan: { maxWidth: 190 },
  frame: {
    position: 'absolute',
    width: '37%',
    height: '85%',
    padding: spacing.xs,
    borderRadius: radius.card,
    boxShadow: shadows.raised,
  },
  photo: { flex: 1, borderRadius: radius.card - spacing.xs },
  left: { top: '9%', left: '2%', transform: [{ rotate: '-9deg' }] },
  right: { top: '9%', right: '2%', transform: [{ rotate: '9deg' }] },
  center: { top: 0, left: '31.5%' },
});
