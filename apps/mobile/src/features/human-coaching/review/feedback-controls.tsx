import type { ClientSummary, Entry } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Icon } from '../../../ui/icon.tsx';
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
import { findQueuedReaction } from '../data/apply-pending-mutations.ts';
import { useCoachFeedback } from '../feedback/queries.ts';

interface FeedbackControlsProps {
  client: ClientSummary;
  entries: TimelineRow<Entry>;
  /** Two icons beside a card's title, instead of a row at its bottom. */
  isCompact?: boolean;
}

/**
 * The coach's reaction and comment buttons for a row of a client's timeline.
 * A row of several drinks shows a reaction on any of them, and adds new feedback to the newest.
 */
export function FeedbackControls({ client, entries, isCompact = false }: FeedbackControlsProps) {
  const [newestEntry] = entries;
  const router = useRouter();
  const colors = useColors();
  const scope = useAccount();
  const showToast = useShowToast();
  const mutations = useQueuedMutations();
  const feedback = useCoachFeedback(newestEntry.localDate, client.userId);
  const { title } = describeEntry(newestEntry, useFormatter(), useProfile().volumeUnit);
  const rowName = entries.length > 1 ? `${entries.length} drinks` : title;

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
    <View style={isCompact ? styles.compactControls : styles.controls}>
      <Touchable
        role="checkbox"
        aria-label={`Like ${rowName}`}
        aria-checked={hasReaction}
        hasSelectionHaptic
        onPress={handleToggleReaction}
        style={[styles.iconButton, !isCompact && { backgroundColor: colors.accentMuted }]}
      >
        <Heart size={iconSizes.md} color={colors.accent} fill={hasReaction ? colors.accent : 'none'} />
      </Touchable>
      <Touchable
        aria-label={`Add a comment on ${rowName}`}
        onPress={handleAddComment}
        style={
          isCompact ? styles.iconButton : [styles.commentField, { backgroundColor: colors.surfaceMuted }]
        }
      >
        {isCompact ? (
          <Icon icon={MessageCircle} color="accent" />
        ) : (
          <Text variant="label" color="textSecondary">
            Add a comment
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  // The touch targets extend into the card's padding, which leaves the title more room.
  compactControls: { flexDirection: 'row', marginLeft: -spacing.md, marginRight: -spacing.sm },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
  commentField: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
  },
});
