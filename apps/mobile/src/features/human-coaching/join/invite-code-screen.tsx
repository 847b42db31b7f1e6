import { useGoBack } from '../../../ui/use-go-back.ts';
import { InviteCodeForm } from './invite-code-form.tsx';
import { usePendingInviteCode } from './pending-invite-code.tsx';

/** Takes a code before sign-in. `PendingInviteGate` asks for consent afterwards. */
export function InviteCodeScreen() {
  const { setInviteCode } = usePendingInviteCode();
  const goBack = useGoBack();

  function handleValidCode(code: string) {
    setInviteCode(code);
    goBack();
  }

  return <InviteCodeForm onValidCode={handleValidCode} />;
}
