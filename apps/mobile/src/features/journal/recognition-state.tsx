import { allowsAiProcessing } from '@food-journal/core';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { spacing } from '../../ui/theme.ts';
import { useIsOnline } from '../account/scope/use-is-online.ts';
import { useProfile } from '../account/use-profile.ts';
import type { JournalMeal } from './data/apply-pending-mutations.ts';
import { useHasFailedAttempt } from './data/queries.ts';

export const RECOGNITION_FAILED_MESSAGE = "Couldn't recognise — add items yourself";

export type RecognitionState = 'none' | 'awaiting_connection' | 'recognizing' | 'done' | 'failed';

export function useRecognitionState(meal: JournalMeal): RecognitionState {
  const isOnline = useIsOnline();
  const hasFailedAttempt = useHasFailedAttempt(meal.id);
  const profile = useProfile();
  if (meal.queuedPhoto) {
    const willRecognize =
      meal.queuedPhoto.shouldRecognize && allowsAiProcessing(profile) && meal.syncStatus !== 'rejected';
    if (!willRecognize) return 'none';
    return isOnline && !hasFailedAttempt ? 'recognizing' : 'awaiting_connection';
  }
  return meal.recognitionStatus === 'pending' ? 'recognizing' : meal.recognitionStatus;
}

export function RecognitionBadge({ state }: { state: RecognitionState }) {
  if (state === 'recognizing') return <Badge tone="surface" icon={Sparkles} label="Recognising…" />;
  if (state !== 'awaiting_connection') return null;
  return <Badge tone="surface" icon={CloudUpload} label="Waiting for a connection" />;
}

export function ItemSkeletons({ widths, height }: { widths: DimensionValue[]; height: number }) {
  return (
    <View style={styles.skeletons}>
      {widths.map((width, index) => (
        <Skeleton key={index} width={width} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
