import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

interface IntroductionProps {
  title: string;
  message: string;
  align?: 'center';
}

/** The large heading and first sentence of a screen that asks for one input. */
export function Introduction({ title, message, align }: IntroductionProps) {
  return (
    <View style={styles.introduction}>
      <Text variant="display" role="heading" align={align}>
        {title}
      </Text>
      <Text color="textSecondary" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
});
