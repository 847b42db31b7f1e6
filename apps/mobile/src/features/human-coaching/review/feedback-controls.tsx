import { filterByEntries, type ClientSummary, type Entry } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Text } from '../../../ui/text.tsx';
import { iconSizes, radius, sizes, spacing, useColors } from '../../../ui/theme.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { describeEntry } from '../../journal/describe-entry.ts';
import type { TimelineRow } from '../../journal/timeline/group-timeline-rows.ts';
import { STORAGE_ERROR_MESSAGE } from '../../journal/use-undo-toasts.ts';
import { setReaction } from '../data/actions.ts';
import {
  findQueuedReaction,
  listQueuedMessages,
  type ThreadMessage,
} from '../data/apply-pending-mutations.ts';
import { CommentBubble } from '../feedback/comment-bubble.tsx';
import { useCoachFeedback } from '../feedback/queries.ts';
import { useFormatCommentTime } from '../feedback/use-format-comment-time.ts';
import { useDeliveryLabel } from '../thread/use-delivery-label.ts';

interface FeedbackControlsProps {
  client: ClientSummary;
  entries: TimelineRow<Entry>;
  isNew: boolean;
}

/**
 * The footer of a row of a client's timeline: the coach's comments, the reaction and the way to comment.
 * A row of several drinks shows the feedback on all of them, and adds new feedback to the newest.
 */
export function FeedbackControls({ client, entries, isNew }: FeedbackControlsProps) {
  const [newestEntry] = entries;
  const router = useRouter();
  const colors = useColors();
  const scope = useAccount();
  const showToast = useShowToast();
  const mutations = useQueuedMutations();
  const feedback = useCoachFeedback(newestEntry.localDate, client.userId);
  const { title } = describeEntry(newestEntry, useFormatter(), useProfile().volumeUnit);
  const rowName = entries.length > 1 ? `${entries.length} drinks` : title;

  const queuedComments = listQueuedMessages(mutations, scope.userId, feedback.comments);
  const comments = filterByEntries([...feedback.comments, ...queuedComments], entries);
  const likedEntries = entries.filter(
    ({ id }) => findQueuedReaction(mutations, id) ?? feedback.reactions.some(({ entryId }) => entryId === id),
  );
  const hasReaction = likedEntries.length > 0;

  function handleToggleReaction() {
    for (const { id } of hasReaction ? likedEntries : [newestEntry]) {
      setReaction(scope, { linkId: client.linkId, entryId: id, hasReaction: !hasReaction }).catch(() =>
        showToast({ message: STORAGE_ERROR_MESSAGE }),
      );
    }
  }

  function handleAddComment() {
    router.push({
      pathname: '/comment',
      params: {
        linkId: client.linkId,
        clientId: client.userId,
        entryId: newestEntry.id,
        date: newestEntry.localDate,
      },
    });
  }

  return (
    <View style={styles.footer}>
      {comments.map((comment) => (
        <OwnComment key={comment.id} comment={comment} />
      ))}
      <View style={styles.controls}>
        <ReactionButton label={`Like ${rowName}`} isOn={hasReaction} onPress={handleToggleReaction} />
        <Touchable
          aria-label={`Add a comment on ${rowName}`}
          onPress={handleAddComment}
          style={[styles.commentButton, { backgroundColor: colors.surfaceMuted }]}
        >
          <Text variant="label" color="textSecondary">
            Add a comment
          </Text>
        </Touchable>
        {isNew && (
          <Text variant="captionStrong" color="accent">
            New
          </Text>
        )}
      </View>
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

function ReactionButton({ label, isOn, onPress }: { label: string; isOn: boolean; onPress: () => void }) {
  const colors = useColors();
  const foreground = isOn ? colors.onAccent : colors.accent;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.reactionButton, { backgroundColor: isOn ? colors.accent : colors.accentMuted }]}
    >
      <Heart size={iconSizes.md} color={foreground} fill={isOn ? foreground : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  reactionButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
  commentButton: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
  },
});
