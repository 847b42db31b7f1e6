import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../../ui/mood-face.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { MOOD_OPTIONS } from '../labels.ts';

const FACE_SIZE = 52;
// The five labels form one scale and cannot wrap, so they grow only as far as they fit a 320 pt screen.
const MAX_LABEL_FONT_SCALE = 1.4;

interface MoodPickerProps {
  value: number | undefined;
  onChange: (rating: number) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps) {
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.faces}>
      {MOOD_OPTIONS.map(({ value: rating, label }) => {
        const isSelected = rating === value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            hasSelectionHaptic
            onPress={() => onChange(rating)}
            style={styles.face}
          >
            <MoodFace rating={rating} size={FACE_SIZE} isSelected={isSelected} />
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row' },
  face: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
