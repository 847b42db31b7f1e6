import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button.tsx';
import { IconCircle } from './icon-circle.tsx';
import { Text } from './text.tsx';
import { spacing, type Tone } from './theme.ts';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: Action;
  /** Further content below the action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone, illustration, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconCircle icon={icon} tone={tone} size="xl" />)}
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, maxWidth: 270 },
  action: { minWidth: 230 },
});
