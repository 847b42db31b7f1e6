import type { ChallengeHistory } from '@food-journal/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { ListRow, ListSection } from '../../ui/list.tsx';
import { spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { ChallengeDetails, useChallengeSubtitle } from './challenge-card.tsx';
import type { ChallengeHistoryProps } from './history-grid.tsx';
import { TEMPLATE_APPEARANCES } from './templates.ts';

interface PastChallengesProps extends Omit<ChallengeHistoryProps, 'challenge'> {
  challenges: ChallengeHistory[];
}

export function PastChallenges({ challenges, today, onOpenDay }: PastChallengesProps) {
  if (challenges.length === 0) return null;
  return (
    <ListSection title="Past challenges">
      {challenges.map((challenge) => (
        <PastChallengeRow key={challenge.id} challenge={challenge} today={today} onOpenDay={onOpenDay} />
      ))}
    </ListSection>
  );
}

function PastChallengeRow({ challenge, today, onOpenDay }: ChallengeHistoryProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const subtitle = useChallengeSubtitle(challenge);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <View style={styles.titles}>
          <ListRow
            icon={TEMPLATE_APPEARANCES[challenge.template].icon}
            tone="neutral"
            title={challenge.title}
            subtitle={subtitle}
          />
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <ChallengeDetails challenge={challenge} today={today} onOpenDay={onOpenDay} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  details: { gap: spacing.md, paddingBottom: spacing.lg },
});
