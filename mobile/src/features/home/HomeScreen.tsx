import { Screen, ScreenHeading } from '@/components';
import { getFirstName } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

export function HomeScreen() {
  const user = useCurrentUser();

  return (
    <Screen hideHeader>
      <ScreenHeading overline="Welcome," title={getFirstName(user.name)} />
    </Screen>
  );
}
