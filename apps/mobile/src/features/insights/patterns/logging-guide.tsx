import { MIN_PATTERN_GROUP_DAY_COUNT, type EntryType, type PatternReport } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import { formatCount } from '../../../format/text.ts';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { ENTRY_APPEARANCES } from '../../journal/labels.ts';
import { IntroductionCard } from '../introduction-card.tsx';
import type { Reader } from './describe-pattern.ts';

const MIN_COMPARABLE_DAY_COUNT = 2 * MIN_PATTERN_GROUP_DAY_COUNT;
// With fewer days, even a strong effect usually goes undetected.
const SUFFICIENT_DAY_COUNT = 60;

const SUGGESTIONS: { entryType: EntryType; title: string; pathname: string }[] = [
  { entryType: 'mood', title: 'How you feel', pathname: '/mood' },
  { entryType: 'sleep', title: 'Last night’s sleep', pathname: '/sleep' },
  { entryType: 'meal', title: 'Two or more meals', pathname: '/quick-add' },
  { entryType: 'water', title: 'Water', pathname: '/water' },
  { entryType: 'movement', title: 'Movement', pathname: '/movement' },
];

interface LoggingGuideProps {
  dayCounts: PatternReport['comparableDayCounts'];
  reader: Reader;
}

/** Says why there is no comparison card yet and, to the owner, what more to log. */
export function LoggingGuide({ dayCounts, reader }: LoggingGuideProps) {
  const router = useRouter();
  const suggestions = SUGGESTIONS.filter(({ entryType }) => dayCounts[entryType] < SUFFICIENT_DAY_COUNT);
  return (
    <>
      <IntroductionCard icon={Sprout} {...describeEvidence(dayCounts)} />
      {reader === 'owner' && suggestions.length > 0 && (
        <ListSection title="What to log next">
          {suggestions.map(({ entryType, title, pathname }) => (
            <ListRow
              key={entryType}
              icon={ENTRY_APPEARANCES[entryType].icon}
              tone={ENTRY_APPEARANCES[entryType].tone}
              title={title}
              subtitle={describeDayCount(entryType, dayCounts[entryType])}
              onPress={() => router.push(pathname)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

function describeEvidence({ sleep, meal, water, movement }: LoggingGuideProps['dayCounts']) {
  if (Math.max(sleep, meal, water, movement) < MIN_COMPARABLE_DAY_COUNT) {
    return {
      title: 'Patterns take a few weeks',
      message: `They start with ${formatCount(MIN_COMPARABLE_DAY_COUNT, 'day')} that each have a mood entry and one more thing, such as sleep. Most take longer to show.`,
    };
  }
  return {
    title: 'Nothing stands out so far',
    message:
      'We show a pattern only when it’s unlikely to be chance. More days make smaller ones easier to see.',
  };
}

function describeDayCount(entryType: EntryType, dayCount: number): string {
  if (entryType === 'mood')
    return dayCount === 0 ? 'Once a day is enough' : `${formatCount(dayCount, 'day')} so far`;
  return dayCount === 0 ? 'Along with how you feel' : `${formatCount(dayCount, 'day')} with a mood so far`;
}
