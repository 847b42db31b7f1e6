import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { getToneColors, radius, spacing, useColors, type Tone } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useHasLargeText } from './use-has-large-text.ts';

interface NoticeProps {
  title?: string;
  message: string;
  /** Omitted with large text, which needs the full width. */
  icon?: LucideIcon;
  tone?: Tone;
  /** `alert` for the failure of something that the user just did. */
  role?: 'status' | 'alert';
  actions?: Action[];
}

/** An inline banner. */
export function Notice({
  title,
  message,
  icon = Info,
  tone = 'accent',
  role = 'status',
  actions = [],
}: NoticeProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = getToneColors(tone);
  useAnnouncement(role === 'alert' ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {!hasLargeText && <Icon icon={icon} color={foreground} />}
      <View style={styles.body}>
        <View accessible role={role} aria-live={role === 'status' ? 'polite' : undefined}>
          {title !== undefined && <Text variant="labelStrong">{title}</Text>}
          <Text variant="label">{message}</Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} variant="plain" size="small" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
  body: { flex: 1 },
  // The negative margins cancel the buttons' padding, which aligns their labels with the message.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.md,
  },
});
