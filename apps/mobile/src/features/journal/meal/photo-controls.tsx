import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../ui/chip-group.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { JournalMeal } from '../data/apply-pending-mutations.ts';
import { setMealPhoto } from '../data/entry-actions.ts';
import { hasPhoto, MealPhoto } from '../meal-photo.tsx';
import { PhotoFailureNotice, usePhotoImport } from '../use-photo-import.tsx';

const THUMBNAIL_SIZE = 64;

/** Adds or replaces the photo of a saved meal. The photo is saved at once, apart from the form's edits. */
export function PhotoControls({ meal }: { meal: JournalMeal }) {
  const scope = useAccount();
  const hasLargeText = useHasLargeText();
  const { importPhoto, isImporting, failure } = usePhotoImport(({ uri }) => setMealPhoto(scope, meal, uri));
  return (
    <>
      <View style={[styles.container, !hasLargeText && styles.row]}>
        {/* The photo at the top of the form is scrolled away, so this one shows the result. */}
        {hasPhoto(meal) && <MealPhoto meal={meal} size="thumbnail" style={styles.thumbnail} />}
        <View style={styles.actions}>
          <ChipGroup label={hasPhoto(meal) ? 'Replace the photo' : 'Add a photo'}>
            <Chip
              variant="accent"
              icon={Camera}
              label="Camera"
              isDisabled={isImporting}
              onPress={() => importPhoto('camera')}
            />
            <Chip
              variant="accent"
              icon={Images}
              label="Library"
              isDisabled={isImporting}
              onPress={() => importPhoto('library')}
            />
          </ChipGroup>
        </View>
      </View>
      <PhotoFailureNotice failure={failure} onPickFromLibrary={() => importPhoto('library')} />
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.input },
  actions: { flexShrink: 1 },
});
