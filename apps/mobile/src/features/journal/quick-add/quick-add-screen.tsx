import { allowsAiProcessing } from '@food-journal/core';
import { useNavigation, useRouter, type Href } from 'expo-router';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { usePastDateParam } from '../use-past-date-param.ts';
import { PhotoFailureNotice } from '../use-photo-import.tsx';
import { usePhotoMeal } from '../use-photo-meal.ts';
import { EntryOptions } from './entry-options.tsx';
import { RepeatMealList } from './repeat-meal-list.tsx';

export function QuickAddScreen() {
  const router = useRouter();
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatDate } = useFormatter();
  const pastDate = usePastDateParam();
  const { importPhoto, isImporting, failure } = usePhotoMeal(pastDate, openForm);

  function openForm(href: Href) {
    // A form replaces this sheet, so that saving returns to Today. The sheet can close during a photo import.
    if (navigation.isFocused()) router.replace(href);
    else router.push(href);
  }

  return (
    <Sheet title={`Add to ${pastDate ? formatDate(pastDate, 'weekdayDayMonth') : 'today'}`}>
      <PhotoFailureNotice failure={failure} onPickFromLibrary={() => importPhoto('library')} />
      <EntryOptions
        canRecognize={allowsAiProcessing(profile)}
        isImportingPhoto={isImporting}
        onPickPhoto={importPhoto}
        onOpenForm={(type) => openForm({ pathname: `/${type}`, params: pastDate ? { date: pastDate } : {} })}
      />
      <RepeatMealList pastDate={pastDate} />
    </Sheet>
  );
}
