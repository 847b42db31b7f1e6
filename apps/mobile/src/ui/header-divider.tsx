import { StyleSheet, View } from 'react-native';
import { useColors } from './theme.ts';

/** The line under a fixed header, where scrolled content is clipped. It takes no space in the layout. */
export function HeaderDivider() {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: StyleSheet.hairlineWidth },
});
