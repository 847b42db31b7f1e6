import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { useColors } from '../../../ui/theme.ts';

// At the default font scale; in a shorter window the illustration pushes the action off the screen.
const MIN_ILLUSTRATION_WINDOW_HEIGHT = 700;

const FORK_PATH = 'M6 24v26a10 10 0 0 0 20 0V24M16 24v90';
const KNIFE_PATH = 'M188 114V24c-9 7-13 24-13 46h13';
const CAMERA_PATH = 'M83 59h7l5-7h10l5 7h7a4 4 0 0 1 4 4v18a4 4 0 0 1-4 4H83a4 4 0 0 1-4-4V63a4 4 0 0 1 4-4z';

interface EmptyDayProps {
  isToday: boolean;
  onTakePhoto: () => void;
  onAddEntry: () => void;
}

export function EmptyDay({ isToday, onTakePhoto, onAddEntry }: EmptyDayProps) {
  if (!isToday) {
    return (
      <EmptyState
        illustration={<PlateIllustration />}
        title="Nothing logged on this day"
        message="Add what you remember, or leave it as it is."
        action={{ label: 'Add to this day', icon: Plus, onPress: onAddEntry }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<PlateIllustration />}
      title="Nothing logged yet — start with one photo."
      message="No weighing, no counting. Just what was on the plate."
      action={{ label: 'Take a photo', icon: Camera, onPress: onTakePhoto }}
    />
  );
}

function PlateIllustration() {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_ILLUSTRATION_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden>
      <Svg width={200} height={136} viewBox="0 0 200 136">
        <Circle cx={100} cy={68} r={66} fill={colors.surface} stroke={colors.border} strokeWidth={2} />
        <Circle cx={100} cy={68} r={45} fill={colors.accentMuted} />
        <G fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={FORK_PATH} />
          <Path d={KNIFE_PATH} />
          <Path d={CAMERA_PATH} />
          <Circle cx={100} cy={71} r={6.5} />
        </G>
      </Svg>
    </View>
  );
}
