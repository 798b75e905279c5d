import { Tabs } from 'expo-router/js-tabs';

import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useThemeColors } from '@/lib/theme';

import { TabBar } from './TabBar';

export function TabsLayout() {
  const user = useCurrentUser();
  const { background } = useThemeColors();

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: background } }}
      tabBar={(props) => <TabBar {...props} pendingRequestCount={0} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={user.role === 'organiser'}>
        <Tabs.Screen name="organise" />
      </Tabs.Protected>
    </Tabs>
  );
}
