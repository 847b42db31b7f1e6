import { useRouter } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { Button } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { usePendingInviteCode } from './pending-invite-code.tsx';
import { useInvitePreviewQuery } from './queries.ts';

/** Offers code entry on a sign-in screen, and then shows the accepted code. */
export function InviteCodeLink() {
  const router = useRouter();
  const { inviteCode, setInviteCode } = usePendingInviteCode();
  if (inviteCode !== null)
    return <AcceptedCodeNotice code={inviteCode} onRemove={() => setInviteCode(null)} />;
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

function AcceptedCodeNotice({ code, onRemove }: { code: string; onRemove: () => void }) {
  const coachName = useInvitePreviewQuery(code).data?.coachName ?? 'your coach';
  return (
    <Notice
      icon={Ticket}
      tone="accent"
      message={`Sign in or create an account to connect with ${coachName}.`}
      actions={[{ label: 'Remove code', onPress: onRemove }]}
    />
  );
}
