import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ChipGroup } from '../../../ui/chip-group.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { JournalMeal } from '../data/apply-pending-mutations.ts';
import { setMealPhoto } from '../data/entry-actions.ts';
import { hasPhoto } from '../meal-photo.tsx';
import { PhotoFailureNotice, usePhotoImport } from '../use-photo-import.tsx';

/** Adds or replaces the photo of a saved meal. The photo is saved at once, apart from the form's edits. */
export function PhotoControls({ meal }: { meal: JournalMeal }) {
  const scope = useAccount();
  const { importPhoto, isImporting, failure } = usePhotoImport(({ uri }) => setMealPhoto(scope, meal, uri));
  return (
    <>
      <ChipGroup label={hasPhoto(meal) ? 'Replace the photo' : 'Add a photo'}>
        <Chip
          variant="accent"
          icon={Camera}
          label="Take a photo"
          isDisabled={isImporting}
          onPress={() => importPhoto('camera')}
        />
        <Chip
          variant="accent"
          icon={Images}
          label="From library"
          isDisabled={isImporting}
          onPress={() => importPhoto('library')}
        />
      </ChipGroup>
      <PhotoFailureNotice failure={failure} onPickFromLibrary={() => importPhoto('library')} />
    </>
  );
}
