import { hasNutrition } from '@food-journal/core';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { describeNutrition, getMealTitle } from '../describe-entry.ts';
import { EntryIcon } from '../entry-icon.tsx';
import { LOCATION_LABELS, REASON_LABELS } from '../labels.ts';
import { hasPhoto, MealPhoto } from '../meal-photo.tsx';
import {
  ItemSkeletons,
  RECOGNITION_FAILED_MESSAGE,
  RecognitionBadge,
  useRecognitionState,
} from '../recognition-state.tsx';
import { SummaryRow } from './summary-row.tsx';
import { SyncBadge } from './sync-badge.tsx';
import type { JournalMeal } from '../data/apply-pending-mutations.ts';

interface MealCardContentProps {
  meal: JournalMeal;
  showMacros: boolean;
  isReadOnly: boolean;
  badges: ReactNode;
}

export function MealCardContent({ meal, showMacros, isReadOnly, badges }: MealCardContentProps) {
  const formatter = useFormatter();
  const recognitionState = useRecognitionState(meal);
  const isUnnamed = meal.items.length === 0;

  function renderTitle() {
    if (!hasPhoto(meal))
      return (
        <SummaryRow icon={<EntryIcon entry={meal} />} title={getMealTitle(meal)} subtitle="">
          <SyncBadge entries={[meal]} />
        </SummaryRow>
      );
    if (isUnnamed && recognitionState === 'recognizing')
      return <ItemSkeletons widths={['38%', '27%', '20%']} height={22} />;
    if (isUnnamed && recognitionState === 'failed' && !isReadOnly) {
      return (
        <Text variant="label" color="textSecondary">
          {RECOGNITION_FAILED_MESSAGE}
        </Text>
      );
    }
    return (
      <Text variant="bodyStrong" numberOfLines={isReadOnly ? undefined : 3}>
        {getMealTitle(meal)}
      </Text>
    );
  }

  return (
    <>
      {hasPhoto(meal) && (
        <View>
          <MealPhoto meal={meal} size="full" label="Meal photo" style={styles.photo} />
          <View style={styles.photoBadges}>
            <RecognitionBadge state={recognitionState} />
            <SyncBadge entries={[meal]} />
          </View>
        </View>
      )}
      <View style={styles.details}>
        <View style={styles.texts}>
          {renderTitle()}
          {showMacros && hasNutrition(meal) && (
            <Text variant="caption" color="textSecondary">
              {describeNutrition(meal, formatter)}
            </Text>
          )}
          {meal.note ? (
            <Text variant="label" numberOfLines={isReadOnly ? undefined : 3}>
              {meal.note}
            </Text>
          ) : null}
        </View>
        {badges}
        <ReflectionBadges meal={meal} />
      </View>
    </>
  );
}

function ReflectionBadges({
  meal: { reason, location, feelingAfter, tasteRating, isPrivate },
}: {
  meal: JournalMeal;
}) {
  // "Other" says nothing without its question.
  return (
    <>
      {reason !== null && reason !== 'other' && <Badge label={REASON_LABELS[reason]} />}
      {location !== null && location !== 'other' && <Badge label={LOCATION_LABELS[location]} />}
      {feelingAfter ? <Badge label={feelingAfter} /> : null}
      {tasteRating !== null && (
        <Badge icon={Star} label={String(tasteRating)} aria-label={`Taste ${tasteRating} of 5`} />
      )}
      {isPrivate && <Badge icon={Lock} label="Private" />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 9 / 5, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  photoBadges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  // The texts fill the first row and the badges wrap below, so a meal without badges has no empty row.
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm, padding: spacing.md },
  texts: { width: '100%', gap: spacing.xs },
});
