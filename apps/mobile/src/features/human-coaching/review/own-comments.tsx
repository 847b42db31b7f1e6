import { filterByEntries, type Entry } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { spacing } from '../../../ui/theme.ts';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import type { TimelineRow } from '../../journal/timeline/group-timeline-rows.ts';
import { listQueuedMessages, type ThreadMessage } from '../data/apply-pending-mutations.ts';
import { CommentBubble } from '../feedback/comment-bubble.tsx';
import { useCoachFeedback } from '../feedback/queries.ts';
import { useFormatCommentTime } from '../feedback/use-format-comment-time.ts';
import { useDeliveryLabel } from '../thread/use-delivery-label.ts';

/** The coach's stored and queued comments on a row of a client's timeline; nothing without any. */
export function OwnComments({ clientId, entries }: { clientId: string; entries: TimelineRow<Entry> }) {
  const storedComments = useCoachFeedback(entries[0].localDate, clientId).comments;
  const queuedMessages = listQueuedMessages(useQueuedMutations(), useAccount().userId, storedComments);
  const comments = filterByEntries([...storedComments, ...queuedMessages], entries);
  if (comments.length === 0) return null;

  return (
    <View style={styles.comments}>
      {comments.map((comment) => (
        <OwnComment key={comment.id} comment={comment} />
      ))}
    </View>
  );
}

function OwnComment({ comment }: { comment: ThreadMessage }) {
  const formatCommentTime = useFormatCommentTime();
  const deliveryLabel = useDeliveryLabel(comment);
  const heading = joinDetails([
    'You',
    comment.mutation ? deliveryLabel : formatCommentTime(comment.createdAt),
  ]);
  return <CommentBubble heading={heading} body={comment.body} />;
}

const styles = StyleSheet.create({
  comments: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
