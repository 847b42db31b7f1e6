import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { getToneColors, radius, useColors, type Tone } from './theme.ts';

export const CIRCLE_SIZES = { sm: 32, md: 40, lg: 44, xl: 72 };
const ICON_SIZES = { sm: 'sm', md: 'md', lg: 'md', xl: 'xl' } as const;

export type CircleSize = keyof typeof CIRCLE_SIZES;

interface CircleProps {
  tone: Tone;
  size: CircleSize;
  children: ReactNode;
}

export function Circle({ tone, size, children }: CircleProps) {
  const colors = useColors();
  const diameter = CIRCLE_SIZES[size];
  const backgroundColor = colors[getToneColors(tone).background];
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: CircleSize;
}

export function IconCircle({ icon, tone = 'accent', size = 'md' }: IconCircleProps) {
  return (
    <Circle tone={tone} size={size}>
      <Icon icon={icon} size={ICON_SIZES[size]} color={getToneColors(tone).foreground} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
