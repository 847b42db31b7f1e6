import { getThreadPath, type Entry } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { Badge } from '../../../ui/badge.tsx';
import { spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { CommentBubble } from './comment-bubble.tsx';
import { useCoachFeedback } from './queries.ts';
import { useFormatCommentTime } from './use-format-comment-time.ts';

interface ReceivedFeedbackProps {
  entry: Entry;
  /** Pads the feedback as the footer of a timeline card. */
  isInset?: boolean;
  /** Makes each comment open its thread. */
  canReply?: boolean;
}

/** The coach's reaction and comments on one of the user's own entries; nothing without any. */
export function ReceivedFeedback({ entry, isInset = false, canReply = false }: ReceivedFeedbackProps) {
  const router = useRouter();
  const formatCommentTime = useFormatCommentTime();
  const feedback = useCoachFeedback(entry.localDate);
  const comments = feedback.comments.filter(({ entryId }) => entryId === entry.id);
  const reaction = feedback.reactions.find(({ entryId }) => entryId === entry.id);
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
      {comments.map(({ id, linkId, coachName, createdAt, body }) => {
        const bubble = (
          <CommentBubble
            key={id}
            heading={joinDetails([coachName, formatCommentTime(createdAt)])}
            body={body}
          />
        );
        if (!canReply) return bubble;
        return (
          <Touchable
            key={id}
            accessibilityHint="Opens your messages"
            onPress={() => router.push(getThreadPath(linkId))}
          >
            {bubble}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  reaction: { alignSelf: 'flex-start' },
});
