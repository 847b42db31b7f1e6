import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/avatar.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';

interface CoachHeadingProps {
  coachName: string;
  title: string;
  message: string;
}

export function CoachHeading({ coachName, title, message }: CoachHeadingProps) {
  return (
    <View style={styles.heading}>
      <Avatar name={coachName} size="xl" />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm, maxWidth: '100%' },
});
