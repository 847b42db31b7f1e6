import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useTimeColumnWidth } from './timeline.tsx';

/** The layout of `Timeline` while its entries load. */
export function TimelineSkeleton() {
  const timeColumnWidth = useTimeColumnWidth();
  return (
    <SkeletonGroup style={styles.timeline}>
      {[240, 66, 66].map((cardHeight, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.time, { width: timeColumnWidth }]}>
            <Skeleton height={14} />
          </View>
          <Skeleton height={cardHeight} style={styles.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md },
  row: { flexDirection: 'row' },
  time: { paddingTop: spacing.md, paddingRight: spacing.md },
  card: { flex: 1 },
});
