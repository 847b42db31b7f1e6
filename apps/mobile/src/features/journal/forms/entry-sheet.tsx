import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { spacing } from '../../../ui/theme.ts';
import { RejectionNotices } from '../sync/rejection-notices.tsx';
import type { EntryEditor } from './use-entry-editor.ts';

interface EntrySheetProps {
  title: string;
  timeChip: ReactNode;
  editor: EntryEditor;
  canSave: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function EntrySheet({ title, timeChip, editor, canSave, onSave, children }: EntrySheetProps) {
  const footer = (
    <>
      {editor.errorMessage !== null && <FieldError message={editor.errorMessage} />}
      <View style={styles.buttons}>
        {editor.entry && (
          <Button
            label="Delete"
            variant="destructive"
            isDisabled={editor.isWriting}
            onPress={editor.deleteEntry}
          />
        )}
        <Button
          label="Save"
          isDisabled={!canSave}
          isLoading={editor.isWriting}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </>
  );
  return (
    <Sheet title={title} accessory={timeChip} footer={footer}>
      {editor.entry && <RejectionNotices entryId={editor.entry.id} onDiscarded={editor.closeForm} />}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
