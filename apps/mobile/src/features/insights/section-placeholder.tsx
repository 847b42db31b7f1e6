import { StyleSheet } from 'react-native';
import type { LoadStatus } from '../../api/query-client.ts';
import { ErrorState, OfflineState } from '../../ui/error-state.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton.tsx';
import { spacing } from '../../ui/theme.ts';

interface SectionPlaceholderProps {
  status: LoadStatus;
  /** Starts a sentence, such as "Patterns". */
  subject: string;
  /** The usual height of each of the section's cards. */
  skeletonHeights: number[];
  onRetry: () => Promise<unknown>;
}

/** The loading, offline and error states of a section of Insights. */
export function SectionPlaceholder({ status, subject, skeletonHeights, onRetry }: SectionPlaceholderProps) {
  switch (status) {
    case 'offline':
      return (
        <OfflineState
          message={`${subject} will load once you’re connected.`}
          onRetry={() => void onRetry()}
        />
      );
    case 'error':
      return (
        <ErrorState message={`${subject} couldn’t be loaded just now.`} onRetry={() => void onRetry()} />
      );
    default:
      return (
        <SkeletonGroup style={styles.skeletons}>
          {skeletonHeights.map((height, index) => (
            <Skeleton key={index} height={height} />
          ))}
        </SkeletonGroup>
      );
  }
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.lg },
});
