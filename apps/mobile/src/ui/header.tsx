import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Text } from './text.tsx';
import { sizes, spacing } from './theme.ts';
import { useGoBack } from './use-go-back.ts';
import { useHasLargeText } from './use-has-large-text.ts';

interface HeaderProps {
  title: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The header of a tab. */
export function Header({ title, children }: HeaderProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      <Text
        variant={hasLargeText ? 'title' : 'display'}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.titles}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface BackHeaderProps extends Partial<HeaderProps> {
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Content before the title, such as an `Avatar`. */
  leading?: ReactNode;
  onBack?: () => void;
}

/** The header of a pushed screen. Without `title`, `children` can fill the row. */
export function BackHeader({
  title,
  maxTitleLineCount = 2,
  subtitle,
  leading,
  onBack,
  children,
}: BackHeaderProps) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="plain"
        onPress={onBack ?? goBack}
        style={styles.backButton}
      />
      {leading}
      {title !== undefined && (
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={maxTitleLineCount}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  // Aligns the chevron, not its touch target, with the screen margin.
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
});
