import { useState, type ReactNode } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactFontScale } from './font-scale.tsx';
import { HeaderDivider } from './header-divider.tsx';
import { spacing, useColors } from './theme.ts';

interface ScreenProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Set on a tab, where the tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** `false` lets the content start under the status bar. */
  hasTopInset?: boolean;
  /** `false` for content that scrolls itself, such as a list; it then gets no padding. */
  isScrollable?: boolean;
  /** The height to keep visible between the focused input and the keyboard, such as that of a form's buttons. */
  keyboardClearance?: number;
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** A change of this value remounts the content, scrolled to the top. */
  contentKey?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  hasTabBar = false,
  hasTopInset = true,
  isScrollable = true,
  keyboardClearance = spacing.xxxl,
  onRefresh,
  onScroll,
  contentKey,
  contentStyle,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: hasTopInset ? insets.top : 0 }]}
    >
      <CompactFontScale>{header}</CompactFontScale>
      {isScrollable ? (
        <ScrollingContent
          key={contentKey}
          hasHeader={Boolean(header)}
          bottomOffset={(footer ? footerHeight : 0) + keyboardClearance}
          onRefresh={onRefresh}
          onScroll={onScroll}
          contentStyle={[{ paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) }, contentStyle]}
        >
          {children}
        </ScrollingContent>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          style={[
            styles.footer,
            { backgroundColor: colors.background, paddingBottom: bottomInset + spacing.md },
          ]}
        >
          <CompactFontScale>{footer}</CompactFontScale>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollingContentProps extends Pick<
  ScreenProps,
  'onRefresh' | 'onScroll' | 'contentStyle' | 'children'
> {
  hasHeader: boolean;
  /** The height to keep visible between the focused input and the keyboard. */
  bottomOffset: number;
}

function ScrollingContent({
  hasHeader,
  bottomOffset,
  onRefresh,
  onScroll,
  contentStyle,
  children,
}: ScrollingContentProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={bottomOffset}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={(event) => {
          setIsScrolled(event.nativeEvent.contentOffset.y > 0);
          onScroll?.(event);
        }}
        scrollEventThrottle={16}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.surface}
            />
          )
        }
        style={styles.fill}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasHeader && isScrolled && <HeaderDivider />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.screenMargin },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screenMargin },
});
