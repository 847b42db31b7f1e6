import {
  DESCRIPTIVE_WINDOW_DAY_COUNT,
  type DescriptiveCard,
  type MealReason,
  type MealTimingCard,
  type UsualReasonsCard,
  type WaterCard,
} from '@food-journal/core';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';
import { formatCount, formatDuration } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { useProfile } from '../../account/use-profile.ts';
import { REASON_LABELS } from '../../journal/labels.ts';
import { FigureRow } from '../figure-row.tsx';
import type { Reader } from './describe-pattern.ts';
import { FavouriteMeals, GlucoseRise } from './meal-group-cards.tsx';
import { PatternCard } from './pattern-card.tsx';
import { ValueBar } from '../value-bar.tsx';

const SPAN_STEP_MINUTES = 15;

const REASON_PHRASES: Record<MealReason, string> = {
  hungry: 'Hunger is the most common reason',
  bored: 'Boredom is the most common reason',
  social: 'Company is the most common reason',
  stress: 'Stress is the most common reason',
  habit: 'Habit is the most common reason',
  other: 'Meals have reasons of their own',
};

export const DESCRIPTIVE_SECTION_TITLE = `From the last ${formatCount(DESCRIPTIVE_WINDOW_DAY_COUNT, 'day')}`;

export function DescriptiveCardView({ card, reader }: { card: DescriptiveCard; reader: Reader }) {
  switch (card.type) {
    case 'favourite_meals':
      return <FavouriteMeals card={card} reader={reader} />;
    case 'glucose_rise':
      return <GlucoseRise card={card} reader={reader} />;
    case 'usual_reasons':
      return <UsualReasons card={card} />;
    case 'meal_timing':
      return <MealTiming card={card} />;
    case 'water':
      return <Water card={card} />;
  }
}

function UsualReasons({ card: { reasons } }: { card: UsualReasonsCard }) {
  const totalCount = reasons.reduce((sum, { mealCount }) => sum + mealCount, 0);
  const highestCount = Math.max(...reasons.map(({ mealCount }) => mealCount));
  const [topReason, tiedReason] = reasons.filter(({ mealCount }) => mealCount === highestCount);
  const title = topReason && !tiedReason ? REASON_PHRASES[topReason.reason] : 'No one reason stands out';
  return (
    <PatternCard icon={Utensils} tone="accent" topic="Reasons for eating" title={title}>
      {reasons.map(({ reason, mealCount }) => (
        <ValueBar
          key={reason}
          label={REASON_LABELS[reason]}
          valueText={formatCount(mealCount, 'meal')}
          fraction={mealCount / totalCount}
          tone="accent"
          isSecondary={mealCount < highestCount}
        />
      ))}
    </PatternCard>
  );
}

function MealTiming({ card }: { card: MealTimingCard }) {
  const { formatMinuteOfDay } = useFormatter();
  const { medianFirstMealMinuteOfDay: firstMinute, medianLastMealMinuteOfDay: lastMinute, dayCount } = card;
  const spanMinutes = Math.round((lastMinute - firstMinute) / SPAN_STEP_MINUTES) * SPAN_STEP_MINUTES;
  return (
    <PatternCard
      icon={Clock}
      tone="accent"
      topic="Meal times"
      title={`Meals span about ${formatDuration(spanMinutes)}`}
      note={`Typical times on ${formatCount(dayCount, 'day')}`}
    >
      <FigureRow
        figures={[
          { value: formatMinuteOfDay(firstMinute), label: 'first meal' },
          { value: formatMinuteOfDay(lastMinute), label: 'last meal' },
        ]}
      />
    </PatternCard>
  );
}

function Water({ card: { waterMl } }: { card: WaterCard }) {
  const { formatVolumeTotal } = useFormatter();
  const { volumeUnit } = useProfile();
  return (
    <PatternCard
      icon={Droplet}
      tone="water"
      topic="Water"
      title={`${formatVolumeTotal(waterMl.mean, volumeUnit)} a day, on average`}
      note={`From ${formatCount(waterMl.dayCount, 'day')} with water logged before today`}
    />
  );
}
