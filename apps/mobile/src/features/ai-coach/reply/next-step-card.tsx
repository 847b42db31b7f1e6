import { isChallengeActive } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useChallenges } from '../../challenges/data/queries.ts';
import { useChallengeActions } from '../../challenges/data/use-challenge-actions.ts';
import { useOfferedTemplates } from '../../challenges/data/use-offered-templates.ts';
import { useDismissNextStep } from '../data/queries.ts';

export function NextStepCard({ replyId, title }: { replyId: string; title: string }) {
  const router = useRouter();
  const { challenges } = useChallenges();
  const { startCustomChallenge } = useChallengeActions();
  const dismissNextStep = useDismissNextStep();
  const canStart = useOfferedTemplates().includes('custom');
  const isStarted = challenges.some((challenge) => isChallengeActive(challenge) && challenge.title === title);

  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={isStarted ? Check : Sprout} size="sm" color="accent" />
        <Text variant="captionStrong" color="accent" aria-live="polite" style={styles.headingText}>
          {isStarted ? 'Started as a challenge' : 'A small next step'}
        </Text>
      </View>
      <Text variant="title">{title}</Text>
      <View style={styles.actions}>
        {isStarted ? (
          <Button
            label="View challenge"
            size="small"
            onPress={() => router.navigate({ pathname: '/insights', params: { section: 'challenges' } })}
          />
        ) : (
          <>
            {canStart && (
              <Button
                label="Start as a challenge"
                size="small"
                onPress={() => void startCustomChallenge(title)}
              />
            )}
            <Button
              label="Not now"
              variant="plain"
              size="small"
              isDisabled={dismissNextStep.isPending}
              onPress={() => dismissNextStep.mutate(replyId)}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
