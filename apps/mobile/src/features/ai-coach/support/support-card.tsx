import { SUPPORT_REPLY } from '@food-journal/core';
import { useRouter } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { ReplyText } from '../reply/reply-text.tsx';

export function SupportCard() {
  const router = useRouter();
  return (
    <Card style={styles.card}>
      <IconCircle icon={HeartHandshake} />
      <ReplyText body={SUPPORT_REPLY} />
      <Button label="Talk to someone" size="small" onPress={() => router.push('/support')} />
      <Text variant="caption" color="textSecondary" align="center">
        This never uses one of your messages.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.sm },
});
