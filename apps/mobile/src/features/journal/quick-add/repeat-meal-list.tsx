import type { LocalDate, MealEntry } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { FieldError } from '../../../ui/field-error.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { repeatMeal } from '../data/entry-actions.ts';
import { getMealTitle } from '../describe-entry.ts';
import { getNewEntryTime } from '../entry-time.ts';
import { MealPhoto } from '../meal-photo.tsx';
import { STORAGE_ERROR_MESSAGE, useUndoToasts } from '../use-undo-toasts.ts';
import { useRepeatableMeals } from './queries.ts';

// Narrow enough that part of a fifth meal shows that the row scrolls.
const PHOTO_SIZE = 78;

export function RepeatMealList({ pastDate }: { pastDate: LocalDate | undefined }) {
  const scope = useAccount();
  const { clock } = useDependencies();
  const goBack = useGoBack();
  const { showAddedToast } = useUndoToasts();
  const meals = useRepeatableMeals();
  const hasLargeText = useHasLargeText();
  const repeat = useMutation({
    mutationFn: (meal: MealEntry) =>
      repeatMeal(scope, meal, getNewEntryTime(clock.getCurrentTime(), pastDate)),
    onSuccess(mealId) {
      showAddedToast('Meal added', mealId);
      goBack();
    },
  });

  if (meals.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text variant="labelStrong" role="heading">
        Have it again
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.meals}
      >
        {meals.map((meal) => (
          <Touchable
            key={meal.id}
            aria-label={`Have it again: ${getMealTitle(meal)}`}
            isDisabled={repeat.isPending || repeat.isSuccess}
            onPress={() => repeat.mutate(meal)}
            style={[styles.meal, hasLargeText && styles.wideMeal]}
          >
            <MealPhoto meal={meal} size="thumbnail" style={styles.photo} />
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
              {getMealTitle({ items: meal.items.slice(0, 1) })}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {repeat.isError && <FieldError message={STORAGE_ERROR_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  scrollView: { marginHorizontal: -spacing.screenMargin },
  meals: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
  meal: { width: PHOTO_SIZE, gap: spacing.xs },
  wideMeal: { width: 1.6 * PHOTO_SIZE },
  photo: { aspectRatio: 1, borderRadius: radius.input },
});
