import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Circle } from '../../../ui/icon-circle.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';

/** Neither system can open the permission itself, so the link to its settings comes with directions. */
export function AccessSteps({ steps }: { steps: string[] }) {
  return (
    <Card role="list" aria-label="How to allow access" style={styles.steps}>
      {steps.map((step, stepIndex) => (
        <View key={step} role="listitem" style={styles.step}>
          <Circle tone="glucose" size="sm">
            <Text variant="labelStrong" color="glucose" maxFontSizeMultiplier={1.4}>
              {stepIndex + 1}
            </Text>
          </Circle>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
