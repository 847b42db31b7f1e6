import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users';
import { useProfile } from '../features/account/use-profile.ts';
import { useUnreadMessageCount } from '../features/human-coaching/thread/queries.ts';
import { TabBar } from './tab-bar.tsx';

function createTabOptions(title: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} /> };
}

export function TabsLayout() {
  const isCoach = useProfile().role === 'coach';
  const unreadMessageCount = useUnreadMessageCount();
  const coachOptions = isCoach
    ? createTabOptions('Clients', Users)
    : createTabOptions('Coach', MessageCircle);

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={createTabOptions('Today', NotebookText)} />
      <Tabs.Screen name="insights" options={createTabOptions('Insights', ChartLine)} />
      <Tabs.Screen name="coach" options={{ ...coachOptions, tabBarBadge: unreadMessageCount }} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings2)} />
    </Tabs>
  );
}
