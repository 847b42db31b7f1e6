import { TRIAL_DAY_COUNT, TRIAL_MESSAGE_LIMIT } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing, type Tone } from '../../../ui/theme.ts';

export function PaywallIntro({ hasFreeTrial }: { hasFreeTrial: boolean }) {
  return (
    <View style={styles.intro}>
      <Text variant="display" role="heading">
        {hasFreeTrial
          ? `Try everything\nfree for ${TRIAL_DAY_COUNT} days`
          : 'Choose the plan\nthat suits you'}
      </Text>
      <View style={styles.benefits}>
        <Benefit icon={Camera} tone="accent" text="The full photo journal, on every plan" />
        <Benefit icon={ChartLine} tone="glucose" text="Weekly insights and your own patterns" />
        <Benefit
          icon={Sparkles}
          tone="mood"
          text={
            hasFreeTrial
              ? `${TRIAL_MESSAGE_LIMIT} coach messages during your trial`
              : 'An AI coach that knows your journal'
          }
        />
      </View>
    </View>
  );
}

function Benefit({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  return (
    <View style={styles.benefit}>
      <IconCircle icon={icon} tone={tone} size="sm" />
      <Text style={styles.benefitText}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.lg, paddingBottom: spacing.sm },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
