import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactFontScale } from './font-scale.tsx';
import { Text } from './text.tsx';
import { ColorsContext, radius, sizes, spacing, useSheetColors } from './theme.ts';
import { useHideToastOnMount } from './toast.tsx';
import { useKeyboardHeight } from './use-keyboard-height.ts';

const FIELD_ERROR_HEIGHT = spacing.xxxl;

interface SheetProps {
  title: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The content of a route in a `(sheets)` group. Its presentation fits the content and moves it above the
 * keyboard; this limits its height to the remaining space.
 */
export function Sheet({ title, accessory, footer, children }: SheetProps) {
  const colors = useSheetColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useHideToastOnMount();
  const maxHeight = windowHeight - insets.top - keyboardHeight - spacing.xxl;
  const paddingBottom = spacing.md + (keyboardHeight > 0 ? 0 : insets.bottom);

  // The keyboard shrinks the scroll view, and iOS then leaves the focused input out of view.
  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (keyboardHeight === 0 || contentRef.current === null) return;
    // The declared type omits the null that it returns when no input has focus.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    input?.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y + height + FIELD_ERROR_HEIGHT - layout.height) }),
    );
  }

  return (
    <ColorsContext value={colors}>
      <View style={[styles.sheet, { backgroundColor: colors.background, maxHeight, paddingBottom }]}>
        <View style={[styles.grabber, { backgroundColor: colors.border }]} />
        <ScrollView
          ref={scrollViewRef}
          onLayout={scrollToFocusedInput}
          nestedScrollEnabled
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <View style={styles.header}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              {accessory}
            </View>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <View style={styles.footer}>
            <CompactFontScale>{footer}</CompactFontScale>
          </View>
        ) : null}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
  },
  title: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screenMargin },
});
