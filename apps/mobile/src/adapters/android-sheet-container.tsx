import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { spacing, TRANSITION_MS, useColors } from '../ui/theme.ts';
import { useGoBack } from '../ui/use-go-back.ts';

const DISMISS_DRAG_DISTANCE = 80;

/** A bottom sheet that closes only through the navigator, so that a screen can prevent its removal. */
export function AndroidSheetContainer({ children }: PropsWithChildren) {
  const colors = useColors();
  const goBack = useGoBack();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) goBack();
      dragDistance.set(withTiming(0, { duration: TRANSITION_MS }));
    });

  return (
    <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
      <Pressable role="button" aria-label="Dismiss sheet" onPress={goBack} style={StyleSheet.absoluteFill} />
      <KeyboardStickyView>
        <Animated.View entering={SlideInDown.duration(TRANSITION_MS)} style={dragStyle}>
          {children}
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragHandle} />
          </GestureDetector>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  // Covers the grabber that `Sheet` draws.
  dragHandle: { position: 'absolute', top: 0, left: 0, right: 0, height: spacing.xxl },
});
