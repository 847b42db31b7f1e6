import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactFontScale } from '../font-scale.tsx';
import { spacing, useColors } from '../theme.ts';

interface ChatScreenProps {
  header: ReactNode;
  /** The composer, or the content that replaces it. */
  footer?: ReactNode;
  /** Set on a tab, where the tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** A `MessageList` or a `ChatPlaceholder`. */
  children: ReactNode;
}

/** Shrinks above the keyboard, so the newest message stays visible. It must be the root of its route. */
export function ChatScreen({ header, footer, hasTabBar = false, children }: ChatScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <CompactFontScale>{header}</CompactFontScale>
        <View style={styles.content}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            <CompactFontScale>{footer}</CompactFontScale>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, marginTop: spacing.xs },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
