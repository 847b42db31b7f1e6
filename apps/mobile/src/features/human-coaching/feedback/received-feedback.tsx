import { filterByEntries, getThreadPath, type Entry, type EntryComment } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { Badge } from '../../../ui/badge.tsx';
import { spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import type { TimelineRow } from '../../journal/timeline/group-timeline-rows.ts';
import { useActiveCoachLink } from '../link/queries.ts';
import { CommentBubble } from './comment-bubble.tsx';
import { useCoachFeedback } from './queries.ts';
import { useFormatCommentTime } from './use-format-comment-time.ts';

interface ReceivedFeedbackProps {
  entries: TimelineRow<Entry>;
  /** Pads the feedback as the footer of a timeline card. */
  isInset?: boolean;
  /** Makes each comment of the active link open its thread. */
  canReply?: boolean;
}

/** The coach's reaction and comments on one row of the user's own journal; nothing without any. */
export function ReceivedFeedback({ entries, isInset = false, canReply = false }: ReceivedFeedbackProps) {
  const feedback = useCoachFeedback(entries[0].localDate);
  const comments = filterByEntries(feedback.comments, entries);
  const [reaction] = filterByEntries(feedback.reactions, entries);
  if (comments.length === 0 && reaction === undefined) return null;

  return (
    <View style={[styles.feedback, isInset && styles.inset]}>
      {reaction && (
        <Badge
          icon={Heart}
          tone="accent"
          label={`${reaction.coachName} liked this`}
          style={styles.reaction}
        />
      )}
      {comments.map((comment) => (
        <ReceivedComment key={comment.id} comment={comment} canReply={canReply} />
      ))}
    </View>
  );
}

function ReceivedComment({ comment, canReply }: { comment: EntryComment; canReply: boolean }) {
  const { linkId, coachName, createdAt, body } = comment;
  const router = useRouter();
  const formatCommentTime = useFormatCommentTime();
  const isLinkActive = useActiveCoachLink()?.id === linkId;
  const heading = joinDetails([coachName, formatCommentTime(createdAt)]);

  if (!canReply || !isLinkActive) return <CommentBubble heading={heading} body={body} />;
  return (
    <Touchable accessibilityHint="Opens your messages" onPress={() => router.push(getThreadPath(linkId))}>
      <CommentBubble heading={heading} body={body} actionLabel="Reply" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  reaction: { alignSelf: 'flex-start' },
});
