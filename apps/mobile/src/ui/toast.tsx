import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import type { Action } from './button.tsx';
import { CompactFontScale } from './font-scale.tsx';
import { Text } from './text.tsx';
import { radius, shadows, sizes, spacing, TRANSITION_MS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';
import { useKeyboardHeight } from './use-keyboard-height.ts';

const DEFAULT_DURATION_MS = 5000;
// Above the tab bar and the add button, so that a toast never blocks the next entry.
const BOTTOM_OFFSET = 144;
// Above the footer that a form keeps on top of the keyboard.
const KEYBOARD_OFFSET = sizes.control + spacing.xxxl;

export interface Toast {
  message: string;
  action?: Omit<Action, 'icon'>;
  durationMs?: number;
}

const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

function useSetToast() {
  const setToast = use(SetToastContext);
  if (setToast === null) throw new Error('useSetToast requires a ToastProvider');
  return setToast;
}

/** Returns a function that shows a toast in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useSetToast();
}

/** For a sheet or modal, whose controls an earlier screen's toast would cover. */
export function useHideToastOnMount(): void {
  const setToast = useSetToast();
  useEffect(() => setToast(null), [setToast]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    const timeoutId = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      {children}
      {toast && (
        <ToastOverlay>
          <CompactFontScale>
            <ToastView toast={toast} onDismiss={() => setToast(null)} />
          </CompactFontScale>
        </ToastOverlay>
      )}
    </SetToastContext>
  );
}

/** iOS presents sheets and modals above the root view, where they would cover the toast. */
function ToastOverlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

function ToastView({ toast: { message, action }, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottom = keyboardHeight > 0 ? keyboardHeight + KEYBOARD_OFFSET : insets.bottom + BOTTOM_OFFSET;
  useAnnouncement(message);

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(TRANSITION_MS)} style={[styles.position, { bottom }]}>
      <View style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text role="status" variant="label" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text variant="labelStrong" color="accentMuted">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.screenMargin, right: spacing.screenMargin },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { justifyContent: 'center', minHeight: sizes.control, paddingHorizontal: spacing.lg },
});
