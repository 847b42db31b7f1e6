import { allowsAiProcessing } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { ListRow, ListSection, SwitchRow } from '../../ui/list.tsx';
import { useProfile } from '../account/use-profile.ts';
import { useSaveProfile } from '../account/use-save-profile.ts';
import { RemindersRow } from '../reminders/reminders-row.tsx';
import { AI_CONSENT_TEXTS, getSmartFeaturesRow, MACROS_ROW } from './preference-rows.ts';

export function JournalSection() {
  const router = useRouter();
  const { dialogs } = useDependencies();
  const profile = useProfile();
  const saveProfile = useSaveProfile();

  async function handleSmartFeaturesChange(smartFeaturesEnabled: boolean) {
    if (profile.hasAiConsent) {
      saveProfile({ smartFeaturesEnabled });
      return;
    }
    const hasAiConsent = await dialogs.requestConfirmation({
      title: 'Turn on Smart Features?',
      message: AI_CONSENT_TEXTS[profile.role],
      confirmLabel: 'Agree',
      cancelLabel: 'Not now',
    });
    if (hasAiConsent) saveProfile({ smartFeaturesEnabled, hasAiConsent });
  }

  return (
    <ListSection title="Journal">
      <SwitchRow
        {...getSmartFeaturesRow(profile.role)}
        isOn={allowsAiProcessing(profile)}
        onChange={(isOn) => void handleSmartFeaturesChange(isOn)}
      />
      <SwitchRow
        {...MACROS_ROW}
        isOn={profile.showMacros}
        onChange={(showMacros) => saveProfile({ showMacros })}
      />
      <RemindersRow />
      <ListRow
        icon={Compass}
        tone="sleep"
        title="Goals"
        value={profile.goals.length > 0 ? `${profile.goals.length} chosen` : 'None'}
        onPress={() => router.push('/goals')}
      />
    </ListSection>
  );
}
