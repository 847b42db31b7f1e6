import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './button.tsx';
import { Text } from './text.tsx';
import { radius, shadows, sizes, spacing, TRANSITION_MS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

const DEFAULT_DURATION_MS = 5000;
// Above the tab bar and the add button, so that a toast never blocks the next entry.
const BOTTOM_OFFSET = 144;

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
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </SetToastContext>
  );
}

function ToastView({ toast: { message, action }, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS)}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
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
