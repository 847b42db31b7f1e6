import { StyleSheet, View } from 'react-native';
import { formatEmailAddress } from '../../../format/email-address.ts';
import { Introduction } from '../../../ui/introduction.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';

/** Heads a `CodeForm`. The address has its own line, so that a typing error stands out. */
export function MailIntroduction({ title, email }: { title: string; email: string }) {
  return (
    <View style={styles.introduction}>
      <Introduction title={title} message="We’ve sent a code and a link to" />
      <Text variant="bodyStrong">{formatEmailAddress(email)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
