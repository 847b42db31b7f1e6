import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useDependencies } from '../dependencies/app-dependencies.ts';
import { Card } from './card.tsx';
import { IconCircle } from './icon-circle.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { spacing, useColors, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useHasLargeText } from './use-has-large-text.ts';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows, with a divider between its direct children. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="labelStrong" color="textSecondary" role="heading" style={styles.sectionText}>
          {title}
        </Text>
      )}
      <Card hasPadding={false} style={styles.rows}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} style={rowIndex > 0 && [styles.divider, { borderColor: colors.border }]}>
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.sectionText}>
          {footer}
        </Text>
      )}
    </View>
  );
}

interface RowContent {
  title: string;
  subtitle?: string;
  /** Omitted with large text, which needs the full row width. */
  icon?: LucideIcon;
  tone?: Tone;
}

interface ListRowProps extends RowContent {
  /** Replaces the icon, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isDestructive = false,
  isDisabled,
  onPress,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading ?? (icon && !hasLargeText && <IconCircle icon={icon} tone={tone} size="sm" />)}
      <View style={hasLargeText ? styles.stackedBody : styles.inlineBody}>
        <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
          <Text variant="bodyStrong" color={isDestructive ? 'destructive' : 'text'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" color="textSecondary">
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {onPress && trailing === undefined && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable isDisabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  /** A control before the switch. */
  accessory?: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ accessory, isOn, isDisabled, onChange, ...content }: SwitchRowProps) {
  const colors = useColors();
  const { haptics } = useDependencies();

  function handleChange(isNowOn: boolean) {
    haptics.playSelection();
    onChange(isNowOn);
  }

  return (
    <ListRow
      {...content}
      trailing={
        <View style={styles.controls}>
          {accessory}
          <Switch
            accessible
            aria-label={content.title}
            value={isOn}
            disabled={isDisabled}
            onValueChange={handleChange}
            trackColor={{ false: colors.border, true: colors.accent }}
            thumbColor={colors.onScrim}
            ios_backgroundColor={colors.border}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  sectionText: { paddingHorizontal: spacing.xs },
  rows: { paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTexts: { alignSelf: 'stretch' },
  texts: { flex: 1 },
});
