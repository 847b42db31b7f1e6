import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../../ui/action-menu.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { useSignOut } from '../../auth/use-sign-out.ts';
import { useCoachLinksQuery } from '../../human-coaching/link/queries.ts';

/** Its menu has everything that a user can do without a plan. */
export function PaywallHeader({ children }: { children?: ReactNode }) {
  const router = useRouter();
  const signOut = useSignOut();
  const { email } = useProfile();
  const latestLink = useCoachLinksQuery().data?.[0];
  const joinAction = {
    label: 'I have a code from my coach',
    icon: Ticket,
    onPress: () => router.push('/join-coach'),
  };
  const coachAction = {
    label: 'My coach and messages',
    icon: UserRound,
    onPress: () => router.push('/my-coach'),
  };
  const emailAction = { label: 'Add my e-mail address', icon: Mail, onPress: () => router.push('/email') };

  return (
    <View style={styles.header}>
      <ActionMenu
        actions={[
          { label: 'Read my journal', icon: BookOpen, onPress: () => router.push('/read-only-journal') },
          { label: 'Export my journal', icon: Download, onPress: () => router.push('/export') },
          ...(latestLink?.status === 'active' ? [] : [joinAction]),
          ...(latestLink === undefined ? [] : [coachAction]),
          ...(email === null ? [emailAction] : []),
          { label: 'Sign out', icon: LogOut, onPress: () => void signOut() },
          {
            label: 'Delete account',
            icon: Trash,
            isDestructive: true,
            onPress: () => router.push('/delete-account'),
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.screenMargin,
  },
});
