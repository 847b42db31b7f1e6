import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { radius, shadows, sizes, spacing, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';

/** The bottom padding that lets content scroll clear of the buttons. */
export const FLOATING_ACTIONS_HEIGHT = sizes.floatingButton + 2 * spacing.lg;

interface FloatingActionsProps {
  isToday: boolean;
  onReturnToToday: () => void;
  onAddEntry: () => void;
}

export function FloatingActions({ isToday, onReturnToToday, onAddEntry }: FloatingActionsProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.actions}>
      {!isToday && (
        <Button
          label={hasLargeText ? 'Today' : 'Back to today'}
          aria-label="Back to today"
          trailingIcon={ArrowRight}
          variant="secondary"
          size="small"
          onPress={onReturnToToday}
          style={styles.returnButton}
        />
      )}
      <Touchable
        aria-label="Add entry"
        onPress={onAddEntry}
        style={[styles.addButton, { backgroundColor: colors.accent }]}
      >
        <Icon icon={Plus} size="xl" color="onAccent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  returnButton: { flexShrink: 1, boxShadow: shadows.floating },
  addButton: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
});
