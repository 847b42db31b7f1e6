import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../ui/font-scale.tsx';
import { Text } from '../ui/text.tsx';
import { iconSizes, radius, sizes, spacing, useColors } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';

type TabOptions = BottomTabBarProps['descriptors'][string]['options'];

/** Unlike the default tab bar, this one has no fixed height, so it grows with the font scale. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function handleTabPress(route: { key: string; name: string }) {
    // Lists listen to this event to scroll to the top when their tab is pressed again.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.tabBar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, routeIndex) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          isSelected={routeIndex === state.index}
          onPress={() => handleTabPress(route)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: TabOptions;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ options: { title, tabBarIcon, tabBarBadge }, isSelected, onPress }: TabProps) {
  const colors = useColors();
  const colorName = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
      aria-selected={isSelected}
      hasSelectionHaptic
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden>
        {tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: iconSizes.lg })}
        {tabBarBadge ? (
          <View style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.surface }]}>
            <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1} numberOfLines={1}>
              {tabBarBadge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={colorName}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row', paddingHorizontal: spacing.sm, borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm + 2,
    right: -spacing.md,
    alignItems: 'center',
    minWidth: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
