import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../skeleton.tsx';
import { spacing } from '../theme.ts';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="64%" height={42} style={styles.own} />
      <Skeleton width="82%" height={108} />
      <Skeleton width="48%" height={42} style={styles.own} />
      <Skeleton width="74%" height={64} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingTop: spacing.md },
  own: { alignSelf: 'flex-end' },
});
