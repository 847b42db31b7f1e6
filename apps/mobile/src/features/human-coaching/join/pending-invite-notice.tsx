import Ticket from 'lucide-react-native/icons/ticket';
import { Notice } from '../../../ui/notice.tsx';
import { usePendingInviteCode } from './pending-invite-code.tsx';
import { useInvitePreviewQuery } from './queries.ts';

/** Names the coach of the code that was entered before sign-in. */
export function PendingInviteNotice({ code }: { code: string }) {
  const { setInviteCode } = usePendingInviteCode();
  const coachName = useInvitePreviewQuery(code).data?.coachName ?? 'your coach';
  return (
    <Notice
      icon={Ticket}
      tone="accent"
      message={`Sign in or create an account to connect with ${coachName}.`}
      actions={[{ label: 'Remove code', onPress: () => setInviteCode(null) }]}
    />
  );
}
