import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { formatEmailAddress } from '../../../format/email-address.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useProfile } from '../use-profile.ts';
import { EmailNotice } from './email-notice.tsx';

export function AccountScreen() {
  const router = useRouter();
  const { displayName, email, hasPassword } = useProfile();

  return (
    <Screen header={<BackHeader title="Account" />}>
      <EmailNotice />
      <ListSection>
        <ListRow
          icon={User}
          title="Name"
          subtitle={displayName || 'Not set'}
          onPress={() => router.push('/name')}
        />
        <ListRow
          icon={Mail}
          tone="water"
          title="E-mail address"
          subtitle={email === null ? 'Not set' : formatEmailAddress(email)}
          onPress={() => router.push('/email')}
        />
        <ListRow
          icon={Lock}
          tone="sleep"
          title={hasPassword ? 'Change password' : 'Set a password'}
          subtitle={hasPassword ? undefined : 'You sign in with an e-mailed link'}
          onPress={() => router.push('/password')}
        />
      </ListSection>
    </Screen>
  );
}
