import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import type { EntryDescription } from '../describe-entry.ts';

interface SummaryRowProps extends EntryDescription {
  icon: ReactNode;
  /** Badges; they move below the text when the row is too narrow. */
  children?: ReactNode;
  accessory?: ReactNode;
}

export function SummaryRow({ icon, title, subtitle, accessory, children }: SummaryRowProps) {
  return (
    <View style={styles.row}>
      {icon}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="label" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
