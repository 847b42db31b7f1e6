import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useDependencies } from '../dependencies/app-dependencies.ts';
import { DISABLED_OPACITY } from './theme.ts';

const PRESSED_OPACITY = 0.65;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress: () => void;
  isDisabled?: boolean;
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with pressed and disabled feedback. */
export function Touchable({
  onPress,
  isDisabled = false,
  hasSelectionHaptic = false,
  style,
  ...props
}: TouchableProps) {
  const { haptics } = useDependencies();

  function handlePress() {
    if (hasSelectionHaptic) haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && !props['aria-busy'] && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
