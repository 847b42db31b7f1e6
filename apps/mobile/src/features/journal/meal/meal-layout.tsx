import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ActionMenu, type MenuAction } from '../../../ui/action-menu.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { radius, sizes, spacing, useColors } from '../../../ui/theme.ts';
import { useHideToastOnMount } from '../../../ui/toast.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { hasPhoto, MealPhoto, type MealPhotoSource } from '../meal-photo.tsx';

const MAX_PHOTO_HEIGHT = 320;
// On a short screen the items stay visible below the photo.
const MAX_PHOTO_HEIGHT_RATIO = 0.4;
const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

interface MealLayoutProps {
  meal?: MealPhotoSource;
  /** Shown at the bottom of the photo. */
  photoBadge?: ReactNode;
  menuActions?: MenuAction[];
  footer?: ReactNode;
  children: ReactNode;
}

/** The photo under the status bar, a panel that scrolls over it, and a fixed toolbar. */
export function MealLayout({ meal, photoBadge, menuActions = [], footer, children }: MealLayoutProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const goBack = useGoBack();
  const [isPanelUnderToolbar, setIsPanelUnderToolbar] = useState(false);
  useHideToastOnMount();
  const photoHeight = Math.min(MAX_PHOTO_HEIGHT, MAX_PHOTO_HEIGHT_RATIO * windowHeight);
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const isPhotoShown = meal !== undefined && hasPhoto(meal);
  const isToolbarOnPhoto = isPhotoShown && !isPanelUnderToolbar;
  const panelScrollOffset = isPhotoShown ? photoHeight - radius.sheet - toolbarBottom : 0;
  const buttonVariant = isToolbarOnPhoto ? 'overlay' : 'muted';

  return (
    <View style={styles.fill}>
      {isToolbarOnPhoto && <StatusBar style="light" />}
      <View
        style={[
          styles.toolbar,
          { paddingTop: insets.top + spacing.xs },
          !isToolbarOnPhoto && { backgroundColor: colors.background },
          isPanelUnderToolbar && { borderColor: colors.border, borderBottomWidth: StyleSheet.hairlineWidth },
        ]}
      >
        <IconButton icon={ChevronDown} label="Close" variant={buttonVariant} onPress={goBack} />
        {menuActions.length > 0 && <ActionMenu variant={buttonVariant} actions={menuActions} />}
      </View>
      <Screen
        hasTopInset={false}
        footer={footer}
        onScroll={({ nativeEvent }) =>
          setIsPanelUnderToolbar(nativeEvent.contentOffset.y > panelScrollOffset)
        }
        contentStyle={[styles.content, { paddingTop: isPhotoShown ? 0 : toolbarBottom - spacing.md }]}
      >
        {isPhotoShown && (
          <View style={[styles.photoFrame, { height: photoHeight }]}>
            <MealPhoto meal={meal} size="full" label="Meal photo" style={styles.fill} />
            <StatusBarShade height={toolbarBottom} />
            <View style={styles.photoBadge}>{photoBadge}</View>
          </View>
        )}
        <View style={[styles.panel, { backgroundColor: colors.background }]}>{children}</View>
      </Screen>
    </View>
  );
}

/** Keeps the light status bar legible on a bright photo. */
function StatusBarShade({ height }: { height: number }) {
  const colors = useColors();
  return (
    <Svg width="100%" height={height} style={styles.shade}>
      <Defs>
        <LinearGradient id="shade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.scrim} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.scrim} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#shade)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  content: { gap: 0, paddingHorizontal: 0 },
  photoFrame: { marginBottom: -radius.sheet },
  shade: { position: 'absolute', top: 0 },
  photoBadge: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    bottom: radius.sheet + spacing.md,
    flexDirection: 'row',
  },
  panel: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screenMargin,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
