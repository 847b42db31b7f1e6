import { useRouter } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { Button } from '../../../ui/button.tsx';
import { usePendingInviteCode } from './pending-invite-code.tsx';
import { PendingInviteNotice } from './pending-invite-notice.tsx';

/** Offers code entry on a sign-in screen, and then shows the accepted code. */
export function InviteCodeLink() {
  const router = useRouter();
  const { inviteCode } = usePendingInviteCode();
  if (inviteCode !== null) return <PendingInviteNotice code={inviteCode} />;
  return (
    <Button
      label="I have a code from my coach"
      icon={Ticket}
      variant="plain"
      size="small"
      onPress={() => router.push('/invite-code')}
    />
  );
}
