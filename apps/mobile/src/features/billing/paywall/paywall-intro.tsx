import { STORE_PLANS, TRIAL_DAY_COUNT, TRIAL_MESSAGE_LIMIT } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { formatCount } from '../../../format/text.ts';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { getToneColors, radius, spacing, type Tone } from '../../../ui/theme.ts';
import { useIsCompactWindow } from '../../../ui/use-is-compact-window.ts';
import { useStoreProducts } from '../queries.ts';

/** Mentions the trial only once the store has offered it with every plan. */
export function PaywallIntro() {
  const isCompact = useIsCompactWindow();
  const productsQuery = useStoreProducts(STORE_PLANS);
  const products = productsQuery.data ?? [];
  const hasFreeTrial = products.length > 0 && products.every((product) => product.hasFreeTrial);
  const isLoading = getLoadStatus(productsQuery) === 'loading';
  return (
    <View style={isCompact ? styles.compactIntro : styles.intro}>
      <View>
        <Text variant="display" role="heading" style={isLoading && styles.transparent}>
          {hasFreeTrial
            ? `Try everything\nfree for ${formatCount(TRIAL_DAY_COUNT, 'day')}`
            : 'Choose the plan\nthat suits you'}
        </Text>
        {isLoading && <HeadlineSkeleton />}
      </View>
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

/** Covers the transparent headline, which reserves the height at any font scale. */
function HeadlineSkeleton() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.skeleton]}>
      <Skeleton width="75%" height="36%" borderRadius={radius.small} />
      <Skeleton width="60%" height="36%" borderRadius={radius.small} />
    </View>
  );
}

function Benefit({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.benefit}>
      {isCompact ? (
        <Icon icon={icon} size="sm" color={getToneColors(tone).foreground} />
      ) : (
        <IconCircle icon={icon} tone={tone} size="sm" />
      )}
      <Text variant={isCompact ? 'label' : 'body'} style={styles.benefitText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.lg, paddingBottom: spacing.sm },
  compactIntro: { gap: spacing.sm },
  transparent: { opacity: 0 },
  skeleton: { justifyContent: 'space-around' },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
