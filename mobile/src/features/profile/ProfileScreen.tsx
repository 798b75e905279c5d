import { Screen, ScreenHeading } from '@/components';
import { useGetMeQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { AccountSection } from './AccountSection';
import { ContactSection } from './ContactSection';
import { ProfileCard } from './ProfileCard';
import { ThemePicker } from './ThemePicker';

export function ProfileScreen() {
  // The session always holds the user, so this screen never loads; the query only refreshes it.
  const user = useCurrentUser();
  const { banner, onRefresh } = useQueryView({ query: useGetMeQuery() });

  return (
    <Screen hideHeader banner={banner} onRefresh={onRefresh}>
      <ScreenHeading title="Profile" />
      <ProfileCard user={user} />
      <ContactSection user={user} />
      <ThemePicker />
      <AccountSection />
    </Screen>
  );
}
