import {
  RESPONSE_WINDOW_MINUTES,
  type FavouriteMealsCard,
  type GlucoseRiseCard,
  type MealEntry,
  type MealLocation,
} from '@food-journal/core';
import Activity from 'lucide-react-native/icons/activity';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDuration } from '../../../format/text.ts';
import { ListRow } from '../../../ui/list.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useGlucoseFormatter } from '../../glucose/use-glucose-unit.ts';
import { getMealTitle } from '../../journal/describe-entry.ts';
import { MealPhoto } from '../../journal/meal-photo.tsx';
import { useOpenEntry } from '../../journal/use-open-entry.ts';
import type { Reader } from './describe-pattern.ts';
import { PatternCard } from './pattern-card.tsx';

const LOCATION_PHRASES: Record<MealLocation, string | null> = {
  home: 'at home',
  restaurant: 'at restaurants',
  work: 'at work',
  car: 'in the car',
  other: null,
};

export function FavouriteMeals({ card, reader }: { card: FavouriteMealsCard; reader: Reader }) {
  return (
    <PatternCard icon={Star} tone="mood" topic="Favourite meals" {...describeFavourites(card, reader)}>
      <View style={styles.favourites}>
        {card.groups.map(({ meal }) => (
          <FavouriteMeal key={meal.id} meal={meal} reader={reader} />
        ))}
      </View>
    </PatternCard>
  );
}

function FavouriteMeal({ meal, reader }: { meal: MealEntry; reader: Reader }) {
  const hasLargeText = useHasLargeText();
  const openEntry = useOpenEntry();
  const style = [styles.favourite, hasLargeText && styles.wideFavourite];
  const content = (
    <>
      <MealPhoto meal={meal} size="thumbnail" style={styles.favouritePhoto} />
      <Text variant="caption" numberOfLines={2}>
        {getMealTitle({ items: meal.items.slice(0, 1) })}
      </Text>
    </>
  );
  if (reader === 'coach') return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => openEntry(meal)} style={style}>
      {content}
    </Touchable>
  );
}

function describeFavourites(
  { tasteRating, mealCount, majorityLocation }: FavouriteMealsCard,
  reader: Reader,
) {
  const [pronoun, possessive] = reader === 'owner' ? ['you', 'Your'] : ['they', 'Their'];
  if (tasteRating === null) {
    return { title: `Meals ${pronoun} come back to`, note: 'Each was logged more than once' };
  }
  const ratingText = `${pronoun} rated ${tasteRating} for taste`;
  const ratedMealsText = mealCount === 1 ? `meal ${ratingText}` : `${mealCount} meals ${ratingText}`;
  const locationPhrase = majorityLocation && LOCATION_PHRASES[majorityLocation.location];
  if (!locationPhrase || mealCount === 1) {
    return { title: `What ${pronoun} enjoyed most`, note: `From the ${ratedMealsText}` };
  }
  const title = `${possessive} favourite meals were ${locationPhrase}`;
  if (majorityLocation.mealCount < mealCount) {
    return { title, note: `${majorityLocation.mealCount} of the ${ratedMealsText}` };
  }
  return { title, note: mealCount === 2 ? `Both meals ${ratingText}` : `All ${ratedMealsText}` };
}

export function GlucoseRise({ card, reader }: { card: GlucoseRiseCard; reader: Reader }) {
  const openEntry = useOpenEntry();
  const hasLargeText = useHasLargeText();
  const { formatValueWithUnit } = useGlucoseFormatter();
  return (
    <PatternCard
      icon={Activity}
      tone="glucose"
      topic="Glucose"
      title="The usual rise after familiar meals"
      note={`The median from before the meal to its peak, when no other meal followed within ${formatDuration(RESPONSE_WINDOW_MINUTES)}`}
    >
      <View style={styles.rows}>
        {card.groups.map(({ meal, mealCount, medianRiseMgDl }) => (
          <ListRow
            key={meal.id}
            leading={!hasLargeText && <MealPhoto meal={meal} size="thumbnail" style={styles.rowPhoto} />}
            title={getMealTitle(meal)}
            subtitle={`${medianRiseMgDl < 0 ? '−' : '+'}${formatValueWithUnit(Math.abs(medianRiseMgDl))} · ${formatCount(mealCount, 'meal')}`}
            onPress={reader === 'owner' ? () => openEntry(meal) : undefined}
          />
        ))}
      </View>
    </PatternCard>
  );
}

const styles = StyleSheet.create({
  favourites: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  favourite: { width: '25%', gap: spacing.xs, paddingHorizontal: spacing.xs },
  wideFavourite: { width: '50%' },
  favouritePhoto: { aspectRatio: 1, borderRadius: radius.input },
  rows: { marginVertical: -spacing.sm },
  rowPhoto: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.input,
    marginVertical: -spacing.xs,
  },
});
