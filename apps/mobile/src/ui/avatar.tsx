import { Circle, type CircleSize } from './icon-circle.tsx';
import { Text } from './text.tsx';
import { getToneColors, type Tone } from './theme.ts';

const AVATAR_TONES: Tone[] = ['accent', 'mood', 'water', 'glucose', 'sleep', 'movement'];

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`, so that a person has the same tone on every screen. */
  tone?: Tone;
  size?: CircleSize;
}

export function Avatar({ name, tone = getNameTone(name), size = 'lg' }: AvatarProps) {
  return (
    <Circle tone={tone} size={size}>
      <Text
        variant={size === 'xl' ? 'title' : 'labelStrong'}
        color={getToneColors(tone).foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const characterCodeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[characterCodeSum % AVATAR_TONES.length] ?? 'accent';
}
