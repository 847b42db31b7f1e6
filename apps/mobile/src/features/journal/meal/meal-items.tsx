import { MAX_LABEL_LENGTH, MAX_MEAL_ITEM_COUNT, type MealItem } from '@food-journal/core';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { capitalizeText, preventLineBreaks } from '../../../format/text.ts';
import { Button } from '../../../ui/button.tsx';
import { ChipGroup } from '../../../ui/chip-group.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { spacing } from '../../../ui/theme.ts';
import { ItemSkeletons } from '../recognition-state.tsx';

const BLANK_ITEM: MealItem = { name: '', portion: '' };

export function removeBlankItems(items: readonly MealItem[]): MealItem[] {
  return items.filter((item) => item.name.trim() !== '');
}

/** Keeps each amount on one line with its unit, as in "1/2 cup". */
function formatPortion(portion: string): string {
  return portion.replace(/\d \S/g, preventLineBreaks);
}

interface MealItemsProps {
  items: readonly MealItem[];
  /** Hides the empty manual field, since a recognition result is expected. */
  isRecognizing: boolean;
  /** Called on each keystroke, so the list can contain an item whose name is still blank. */
  onChange: (items: MealItem[]) => void;
}

export function MealItems({ items, isRecognizing, onChange }: MealItemsProps) {
  // A new item gets its index on the first keystroke, because recognition can replace `items` until then.
  const [selection, setSelection] = useState<number | 'new' | null>(null);
  const isEditorOpen = selection !== null || (items.length === 0 && !isRecognizing);
  const editedIndex = typeof selection === 'number' ? selection : items.length;
  const editedItem = items[editedIndex];

  function handleItemChange(item: MealItem) {
    setSelection(editedIndex);
    onChange([...items.slice(0, editedIndex), item, ...items.slice(editedIndex + 1)]);
  }

  function closeEditor(remainingItems: readonly MealItem[], nextSelection: 'new' | null = null) {
    const namedItems = removeBlankItems(remainingItems);
    if (namedItems.length !== items.length) onChange(namedItems);
    setSelection(nextSelection);
  }

  return (
    <View style={styles.container}>
      {(items.length > 0 || !isEditorOpen) && (
        <ChipGroup>
          {items.map(
            (item, index) =>
              item.name.trim() !== '' && (
                <Chip
                  key={index}
                  variant={index === selection ? 'accent' : 'outlined'}
                  label={capitalizeText(item.name)}
                  detail={formatPortion(item.portion)}
                  accessibilityHint="Edits this item"
                  onPress={() => setSelection(index)}
                />
              ),
          )}
          {items.length === 0 && <ItemSkeletons widths={[124, 92]} height={36} />}
          {items.length < MAX_MEAL_ITEM_COUNT && (
            <Chip
              variant="accent"
              icon={Plus}
              label="Add"
              aria-label="Add item"
              onPress={() => closeEditor(items, 'new')}
            />
          )}
        </ChipGroup>
      )}
      {isEditorOpen && (
        <ItemEditor
          key={editedIndex}
          item={editedItem ?? BLANK_ITEM}
          shouldFocus={selection !== null}
          onChange={handleItemChange}
          onDone={() => closeEditor(items)}
          onRemove={editedItem && (() => closeEditor(items.filter((_, index) => index !== editedIndex)))}
        />
      )}
    </View>
  );
}

interface ItemEditorProps {
  item: MealItem;
  shouldFocus: boolean;
  onChange: (item: MealItem) => void;
  onDone: () => void;
  onRemove?: () => void;
}

function ItemEditor({ item, shouldFocus, onChange, onDone, onRemove }: ItemEditorProps) {
  const portionInputRef = useRef<TextInput>(null);
  return (
    <View style={styles.editor}>
      <View style={styles.fields}>
        <TextField
          label="Item"
          placeholder="Food or drink"
          autoFocus={shouldFocus}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          value={item.name}
          onChangeText={(name) => onChange({ ...item, name })}
          onSubmitEditing={() => portionInputRef.current?.focus()}
          style={styles.nameField}
        />
        <TextField
          ref={portionInputRef}
          label="Portion"
          placeholder="Optional"
          autoCapitalize="none"
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
          value={item.portion}
          onChangeText={(portion) => onChange({ ...item, portion })}
          onSubmitEditing={onDone}
          style={styles.portionField}
        />
      </View>
      {onRemove && (
        <View style={styles.actions}>
          <Button label="Remove" aria-label="Remove item" variant="plain" size="small" onPress={onRemove} />
          <Button label="Done" variant="secondary" size="small" onPress={onDone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  editor: { gap: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  nameField: { flexGrow: 3, flexBasis: 180 },
  portionField: { flexGrow: 1, flexBasis: 110 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
