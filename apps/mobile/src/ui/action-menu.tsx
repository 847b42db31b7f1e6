import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type Action } from './button.tsx';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './font-scale.tsx';
import { IconButton, type IconButtonVariant } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { ColorsContext, radius, sizes, spacing, useSheetColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface MenuAction extends Action {
  isDestructive?: boolean;
}

interface ActionMenuProps {
  /** The accessible name of the button that opens the menu. */
  label?: string;
  variant?: IconButtonVariant;
  actions: MenuAction[];
}

/** An ellipsis button and the menu that it opens. */
export function ActionMenu({ label = 'More options', variant, actions }: ActionMenuProps) {
  const colors = useSheetColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const selectedActionRef = useRef<MenuAction | null>(null);

  function closeMenu() {
    setIsOpen(false);
  }

  function handleSelect(action: MenuAction) {
    closeMenu();
    // iOS cannot present the camera or another screen until the menu's dismissal has finished.
    if (Platform.OS === 'ios') selectedActionRef.current = action;
    else action.onPress();
  }

  function handleDismiss() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={closeMenu}
        onDismiss={handleDismiss}
      >
        <View style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top }]}>
          <Pressable aria-hidden onPress={closeMenu} style={StyleSheet.absoluteFill} />
          <View
            onAccessibilityEscape={closeMenu}
            style={[
              styles.sheet,
              { backgroundColor: colors.background, paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            <ColorsContext value={colors}>
              <MaxFontScaleContext value={MAX_FONT_SCALE}>
                <ScrollView role="menu" alwaysBounceVertical={false}>
                  {actions.map((action) => (
                    <MenuItem key={action.label} {...action} onPress={() => handleSelect(action)} />
                  ))}
                </ScrollView>
                <Button label="Cancel" variant="secondary" onPress={closeMenu} />
              </MaxFontScaleContext>
            </ColorsContext>
          </View>
        </View>
      </Modal>
    </>
  );
}

function MenuItem({ label, icon, isDestructive = false, onPress }: MenuAction) {
  const color = isDestructive ? 'destructive' : 'text';
  return (
    <Touchable role="menuitem" onPress={onPress} style={styles.item}>
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.itemLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screenMargin,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    padding: spacing.sm,
  },
  itemLabel: { flex: 1 },
});
