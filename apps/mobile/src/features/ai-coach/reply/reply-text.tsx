import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';

/** Renders paragraphs and `**emphasis**`, the only formatting of a reply. */
export function ReplyText({ body }: { body: string }) {
  return (
    <View style={styles.paragraphs}>
      {body.split(/\n{2,}/).map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} selectable>
          {paragraph.split('**').map(renderSpan)}
        </Text>
      ))}
    </View>
  );
}

function renderSpan(span: string, spanIndex: number) {
  const isEmphasized = spanIndex % 2 === 1;
  if (!isEmphasized) return span;
  return (
    <Text key={spanIndex} variant="bodyStrong">
      {span}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm },
});
