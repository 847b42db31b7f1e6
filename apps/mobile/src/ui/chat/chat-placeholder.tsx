import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme.ts';

/**
 * Holds the content of a chat without messages. A tap or drag on it closes the keyboard, which covers the
 * tab bar and which the multiline composer cannot close on iOS.
 */
export function ChatPlaceholder({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
