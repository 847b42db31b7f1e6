import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Unlink from 'lucide-react-native/icons/unlink';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { RequestFailure } from '../../auth/fields/request-failure.tsx';
import { StoreBillingNotice } from '../../billing/store-billing-notice.tsx';
import { useProfile } from '../use-profile.ts';
import { useAccountDeletion } from './queries.ts';

export function DeleteAccountScreen() {
  const router = useRouter();
  const { dialogs } = useDependencies();
  const { role } = useProfile();
  const deletion = useAccountDeletion();

  async function handleDelete() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account?',
      message: 'Your journal and photos will be erased. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<BackHeader title="Delete account" />}
      footer={
        <>
          <RequestFailure error={deletion.error} />
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={() => void handleDelete()}
          />
        </>
      }
    >
      <ListSection title="What happens">
        <ListRow
          icon={LogOut}
          tone="neutral"
          title="Access ends at once"
          subtitle="You’re signed out on every device."
        />
        <ListRow
          icon={Eraser}
          tone="neutral"
          title="Everything is erased"
          subtitle="Entries, photos, health data and conversations, within 30 days."
        />
        <ListRow
          icon={Unlink}
          tone="neutral"
          title="Connections end"
          subtitle={
            role === 'coach'
              ? 'Your clients keep their journals, but lose their seats and your messages.'
              : 'Your coach and your strap are disconnected.'
          }
        />
      </ListSection>
      <StoreBillingNotice />
      <ListSection>
        <ListRow
          icon={Download}
          title="Export my journal"
          subtitle="Keep your entries and photos."
          onPress={() => router.push('/export')}
        />
      </ListSection>
    </Screen>
  );
}
