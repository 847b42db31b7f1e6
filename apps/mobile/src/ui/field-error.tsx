import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon icon={Info} size="sm" color="accent" />
      <Text role="alert" variant="label" color="accent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
