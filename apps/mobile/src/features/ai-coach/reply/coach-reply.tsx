import type { AiCoachReply } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { SupportCard } from '../support/support-card.tsx';
import { CitationCards } from './citation-cards.tsx';
import { NextStepCard } from './next-step-card.tsx';
import { ReplyText } from './reply-text.tsx';

export function CoachReply({ reply }: { reply: AiCoachReply }) {
  if (reply.kind === 'support') return <SupportCard />;
  return (
    <>
      <ReplyText body={reply.body} />
      {reply.notice !== null && <Notice tone="neutral" icon={Stethoscope} message={reply.notice} />}
      {reply.citedEntries.length > 0 && <CitationCards entries={reply.citedEntries} />}
      {reply.nextStep !== null && <NextStepCard replyId={reply.id} title={reply.nextStep} />}
      <ReportControl reply={reply} />
    </>
  );
}

function ReportControl({ reply }: { reply: AiCoachReply }) {
  const router = useRouter();
  const content = (
    <>
      <Icon icon={Flag} size="xs" color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {reply.isReported ? 'Reported' : 'Report'}
      </Text>
    </>
  );
  if (reply.isReported) return <View style={styles.report}>{content}</View>;
  return (
    <Touchable
      aria-label="Report this reply"
      onPress={() => router.push({ pathname: '/report-reply', params: { id: reply.id } })}
      style={styles.report}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  report: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    // The touch target supplies the gap to the content above.
    marginTop: -spacing.md,
  },
});
