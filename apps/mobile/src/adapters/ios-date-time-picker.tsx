import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../dependencies/date-time-picker.ts';
import { Button } from '../ui/button.tsx';
import { Sheet } from '../ui/sheet.tsx';
import { useColors } from '../ui/theme.ts';

/** iOS renders its picker inline, so this presents it in a sheet with Cancel and Done. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, initialValue, maximumValue, onConfirm, onCancel } = props;
  const colors = useColors();
  const [value, setValue] = useState(initialValue);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: colors.scrim }]} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <Sheet
          title={title}
          accessory={<Button label="Cancel" variant="plain" size="small" onPress={onCancel} />}
          footer={<Button label="Done" onPress={() => onConfirm(value)} />}
        >
          <NativeDateTimePicker
            display="spinner"
            mode={mode}
            value={value}
            maximumDate={maximumValue}
            onValueChange={(_event, selectedValue) => setValue(selectedValue)}
            style={styles.picker}
          />
        </Sheet>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, picker: { alignSelf: 'center' } });
