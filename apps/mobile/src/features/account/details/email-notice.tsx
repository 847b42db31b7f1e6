import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { formatEmailAddress } from '../../../format/email-address.ts';
import { Notice } from '../../../ui/notice.tsx';
import { useProfile } from '../use-profile.ts';

/** Invites the user to confirm, correct or add the address. Renders nothing once it is confirmed. */
export function EmailNotice() {
  const router = useRouter();
  const { email, isEmailConfirmed } = useProfile();
  const openEmailForm = () => router.push('/email');

  if (email === null) {
    return (
      <Notice
        icon={Mail}
        title="Add your e-mail address"
        message="The one you entered now belongs to another account. You need an address to sign in again."
        actions={[{ label: 'Add address', onPress: openEmailForm }]}
      />
    );
  }
  if (isEmailConfirmed) return null;
  return (
    <Notice
      icon={Mail}
      title="Is this address right?"
      message={`${formatEmailAddress(email)}\nConfirm it, so you can always get back in.`}
      actions={[
        { label: 'Enter code', onPress: () => router.push('/confirm-email') },
        { label: 'Correct it', onPress: openEmailForm },
      ]}
    />
  );
}
