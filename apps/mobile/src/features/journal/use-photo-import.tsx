import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import type { PhotoSource, PickedPhoto } from '../../dependencies/photo-picker.ts';
import { Notice } from '../../ui/notice.tsx';

type PhotoFailure = 'permission_denied' | 'camera_unavailable' | 'import_failed';

/** Opens the system camera or library and passes the photo to `storePhoto`. */
export function usePhotoImport(storePhoto: (photo: PickedPhoto) => Promise<void>) {
  const { photoPicker, haptics } = useDependencies();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  function releasePhoto(photo: PickedPhoto) {
    try {
      photoPicker.releasePhoto(photo);
    } catch (error) {
      // The import does not depend on it, and the system purges the temporary directory later.
      console.warn('Cannot delete the temporary files of a picked photo', error);
    }
  }

  async function pickAndStorePhoto(source: PhotoSource): Promise<PhotoFailure | null> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status !== 'picked') return result.status === 'cancelled' ? null : result.status;
    await storePhoto(result.photo).finally(() => releasePhoto(result.photo));
    haptics.playSuccess();
    return null;
  }

  function importPhoto(source: PhotoSource) {
    setIsImporting(true);
    void pickAndStorePhoto(source)
      .then(setFailure, () => setFailure('import_failed'))
      .finally(() => setIsImporting(false));
  }

  return { importPhoto, isImporting, failure };
}

interface PhotoFailureNoticeProps {
  failure: PhotoFailure | null;
  onPickFromLibrary: () => void;
}

export function PhotoFailureNotice({ failure, onPickFromLibrary }: PhotoFailureNoticeProps) {
  const { openSystemSettings } = useDependencies();
  const libraryAction = { label: 'Choose a photo', onPress: onPickFromLibrary };
  switch (failure) {
    case null:
      return null;
    case 'permission_denied':
      return (
        <Notice
          role="alert"
          icon={CameraOff}
          title="Camera access is off"
          message="To photograph a meal, allow Food Journal to use the camera in your phone’s settings."
          actions={[{ label: 'Open settings', onPress: () => void openSystemSettings() }, libraryAction]}
        />
      );
    case 'camera_unavailable':
      return (
        <Notice
          role="alert"
          icon={CameraOff}
          message="The camera isn’t available right now."
          actions={[libraryAction]}
        />
      );
    case 'import_failed':
      return (
        <Notice
          role="alert"
          icon={ImageOff}
          message="That photo couldn’t be saved. Check that your phone has free space, or try another."
        />
      );
  }
}
