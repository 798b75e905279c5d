import { Tabs } from 'expo-router/js-tabs';

import { useGetHomeQuery } from '@/lib/api/generated';
import { useFreshQuery } from '@/lib/query/useFreshQuery';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useThemeColors } from '@/lib/theme';

import { TabBar } from './TabBar';

export function TabsLayout() {
  const user = useCurrentUser();
  const { background } = useThemeColors();
  const pendingRequestCount = useFreshQuery(useGetHomeQuery()).data?.pendingRequestCount ?? 0;

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: background } }}
      tabBar={(props) => <TabBar {...props} pendingRequestCount={pendingRequestCount} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={user.role === 'organiser'}>
        <Tabs.Screen name="organise" />
      </Tabs.Protected>
    </Tabs>
  );
}
