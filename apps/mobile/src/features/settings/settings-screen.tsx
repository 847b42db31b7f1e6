import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { formatEmailAddress } from '../../format/email-address.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { Header } from '../../ui/header.tsx';
import { ListRow, ListSection } from '../../ui/list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { EmailNotice } from '../account/details/email-notice.tsx';
import { useProfile } from '../account/use-profile.ts';
import { useSignOut } from '../auth/use-sign-out.ts';
import { PlanRow } from '../billing/plan-row.tsx';
import { HealthStoreRow } from '../glucose/settings/health-store-row.tsx';
import { CoachLinkRow } from '../human-coaching/link/coach-link-row.tsx';
import { StrapRow } from '../strap/strap-row.tsx';
import { JournalSection } from './journal-section.tsx';
import { useOpenLegalPage } from './legal-links.tsx';
import { UnitsSection } from './units-section.tsx';

export function SettingsScreen() {
  const router = useRouter();
  const { displayName, email, role } = useProfile();
  const openLegalPage = useOpenLegalPage();
  const signOut = useSignOut();
  const hasLargeText = useHasLargeText();

  return (
    <Screen hasTabBar header={<Header title="Settings" />}>
      <ListSection>
        <ListRow
          leading={!hasLargeText && <Avatar name={displayName || (email ?? '')} tone="accent" />}
          title={displayName || 'Your account'}
          subtitle={email === null ? undefined : formatEmailAddress(email)}
          onPress={() => router.push('/account')}
        />
      </ListSection>
      <ListSection>
        <PlanRow />
      </ListSection>
      <EmailNotice />
      <JournalSection />
      <ListSection title="Connections">
        <HealthStoreRow />
        <StrapRow />
        {role !== 'coach' && <CoachLinkRow />}
      </ListSection>
      <UnitsSection />
      <ListSection title="Your data">
        <ListRow icon={Download} title="Export my journal" onPress={() => router.push('/export')} />
        <ListRow icon={Shield} title="Privacy notice" onPress={() => openLegalPage('/privacy')} />
        <ListRow icon={ScrollText} title="Terms of use" onPress={() => openLegalPage('/terms')} />
        <ListRow
          icon={Trash}
          tone="neutral"
          title="Delete account"
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </ListSection>
      <Notice
        icon={Stethoscope}
        tone="neutral"
        title="Not medical advice"
        message="Food Journal helps you reflect. It doesn’t diagnose or treat anything, so talk to a clinician about symptoms, medication or glucose readings."
      />
      <Button label="Sign out" icon={LogOut} variant="secondary" onPress={() => void signOut()} />
    </Screen>
  );
}
