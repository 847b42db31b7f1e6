import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from './theme.ts';

const EYES_PATH = 'M15 15v2.5M25 15v2.5';
const NEUTRAL_RATING = 3;

interface MoodFaceProps {
  /** From 1 to 5. A fraction, such as a daily mean, gives a curve between two ratings. */
  rating: number;
  size?: number;
  isSelected?: boolean;
}

export function MoodFace({ rating, size = 40, isSelected = false }: MoodFaceProps) {
  const colors = useColors();
  const curvature = rating - NEUTRAL_RATING;
  const mouthPath = `M13.5 ${26 - curvature}q6.5 ${curvature * 3.6} 13 0`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Circle cx={20} cy={20} r={20} fill={isSelected ? colors.mood : colors.moodMuted} />
        <Path
          d={EYES_PATH + mouthPath}
          fill="none"
          stroke={isSelected ? colors.background : colors.mood}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
