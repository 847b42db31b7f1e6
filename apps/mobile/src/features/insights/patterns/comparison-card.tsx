import { RATING_RANGE, type Pattern } from '@food-journal/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../../format/text.ts';
import { Text } from '../../../ui/text.tsx';
import { ENTRY_APPEARANCES } from '../../journal/labels.ts';
import type { PatternText } from './describe-pattern.ts';
import { PatternCard } from './pattern-card.tsx';
import { ValueBar } from '../value-bar.tsx';

const MIN_SLEEP_SCALE_MINUTES = 10 * 60;

interface ComparisonCardProps {
  pattern: Pattern;
  text: PatternText;
  footer?: ReactNode;
}

export function ComparisonCard({ pattern, text, footer }: ComparisonCardProps) {
  const { icon, tone } = ENTRY_APPEARANCES[text.entryType];
  const groups = listGroups(pattern, text);
  const highestMean = Math.max(...groups.map((group) => group.outcomeMean));
  // The bars start at zero, so that a small difference looks small.
  const scale =
    pattern.outcome === 'sleepMinutes' ? Math.max(MIN_SLEEP_SCALE_MINUTES, highestMean) : RATING_RANGE.max;

  return (
    <PatternCard icon={icon} tone={tone} topic={text.topic} title={text.title} footer={footer}>
      {groups.map(({ label, outcomeMean, days }) => (
        <ValueBar
          key={label}
          label={`${label} · ${formatCount(days.length, 'day')}`}
          valueText={text.formatOutcome(outcomeMean)}
          fraction={outcomeMean / scale}
          tone={tone}
          isSecondary={outcomeMean < highestMean}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        {text.outcomeLabel}, on average
      </Text>
    </PatternCard>
  );
}

/** Returns both groups with their labels, the one that the title describes first. */
export function listGroups(pattern: Pattern, text: PatternText) {
  return [
    { ...pattern.aboveThreshold, label: text.aboveLabel },
    { ...pattern.atOrBelowThreshold, label: text.belowLabel },
  ].sort((first, second) => second.outcomeMean - first.outcomeMean);
}
