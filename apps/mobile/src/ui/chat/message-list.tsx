import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '../button.tsx';
import { HeaderDivider } from '../header-divider.tsx';
import { Text } from '../text.tsx';
import { spacing, useColors } from '../theme.ts';

/** The part of an infinite query's result that loads older messages. */
interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface MessageListProps<Message> {
  /** Newest first. */
  messages: Message[];
  paging: Paging;
  renderMessage: (message: Message) => ReactNode;
  /** The label appears above the first message of each date. */
  getDateLabel: (message: Message) => string;
}

/** An inverted list: it opens on the newest message, scrolls to a new one, and loads older pages upwards. */
export function MessageList<Message extends { id: string }>({
  messages,
  paging,
  renderMessage,
  getDateLabel,
}: MessageListProps<Message>) {
  const listRef = useRef<FlatList<Message>>(null);
  const newestMessageId = messages[0]?.id;
  const listHeightRef = useRef(0);
  const [measuredRow, setMeasuredRow] = useState<{ messageId: string; height: number }>();
  const newestRowHeight =
    measuredRow !== undefined && measuredRow.messageId === newestMessageId ? measuredRow.height : 0;

  // A message that is taller than the list is shown from its first line.
  useEffect(() => {
    const overflowHeight = listHeightRef.current > 0 ? newestRowHeight - listHeightRef.current : 0;
    listRef.current?.scrollToOffset({ offset: Math.max(0, overflowHeight) });
  }, [newestMessageId, newestRowHeight]);

  function handleRowLayout(messageId: string, { nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    // A row that shrinks, as when its card is dismissed, must not scroll the reader back to its first line.
    if (messageId === newestMessageId && height > newestRowHeight) setMeasuredRow({ messageId, height });
  }

  function handleEndReached() {
    if (paging.hasNextPage && !paging.isFetching && !paging.isFetchNextPageError) void paging.fetchNextPage();
  }

  function renderRow(message: Message, olderMessage: Message | undefined) {
    const dateLabel = getDateLabel(message);
    const isFirstOfDate = olderMessage === undefined || getDateLabel(olderMessage) !== dateLabel;
    return (
      <View onLayout={(event) => handleRowLayout(message.id, event)} style={styles.row}>
        {isFirstOfDate && (
          <Text variant="captionStrong" color="textSecondary" align="center" style={styles.dateLabel}>
            {dateLabel}
          </Text>
        )}
        {renderMessage(message)}
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => renderRow(item, messages[index + 1])}
        onLayout={(event) => (listHeightRef.current = event.nativeEvent.layout.height)}
        onEndReached={handleEndReached}
        ListFooterComponent={<PagingStatus paging={paging} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      <HeaderDivider />
    </>
  );
}

function PagingStatus({ paging }: { paging: Paging }) {
  const colors = useColors();
  if (paging.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} style={styles.row} />
    );
  }
  if (!paging.hasNextPage) return null;
  return (
    <Button
      label="Load earlier messages"
      variant="plain"
      size="small"
      onPress={() => void paging.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end puts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: spacing.xs },
  row: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.xs },
  dateLabel: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
