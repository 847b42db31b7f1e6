import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { spacing } from '../../ui/theme.ts';
import type { TimelineMeal } from './timeline/timeline-entry.ts';

export const RECOGNITION_FAILED_MESSAGE = "Couldn't recognise — add items yourself";

export type RecognitionState = 'none' | 'awaiting_connection' | 'recognizing' | 'done' | 'failed';

export function useRecognitionState(meal: TimelineMeal): RecognitionState {
  return meal.recognitionStatus === 'pending' ? 'recognizing' : meal.recognitionStatus;
}

export function RecognitionBadge({ state }: { state: RecognitionState }) {
  if (state === 'recognizing') return <Badge tone="surface" icon={Sparkles} label="Recognising…" />;
  if (state !== 'awaiting_connection') return null;
  return <Badge tone="surface" icon={CloudUpload} label="Waiting for a connection" />;
}

export function ItemSkeletons({ height }: { height: number }) {
  return (
    <View style={styles.skeletons}>
      <Skeleton width="38%" height={height} />
      <Skeleton width="27%" height={height} />
      <Skeleton width="20%" height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { flexDirection: 'row', gap: spacing.sm },
});
