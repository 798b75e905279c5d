import { Button, Screen, ScreenHeading } from '@/components';
import type { User } from '@/lib/api/generated';
import { formatPhone } from '@/lib/formatting';
import { selectUser } from '@/lib/session/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';

import { GolferFields } from './GolferFields';
import { ProfileFormFooter } from './ProfileFormFooter';
import { useProfileForm } from './useProfileForm';
import { useSignOut } from './useSignOut';

function ProfileSetupForm({ user }: { user: User }) {
  const { control, saveProfile } = useProfileForm(user);
  const signOut = useSignOut();

  return (
    <Screen
      hideHeader
      footer={<ProfileFormFooter control={control} label="Continue" onSave={saveProfile} />}
    >
      <ScreenHeading
        overline={`Signed in as ${formatPhone(user.phone)}`}
        title="Set up your profile"
        subtitle="It helps us suggest flights and room-mates. Club members and non-members are equally welcome."
      />
      <GolferFields control={control} />
      <Button compact variant="text" label="Use a different number" onPress={signOut} />
    </Screen>
  );
}

export function ProfileSetupScreen() {
  const user = useAppSelector(selectUser);
  return user && <ProfileSetupForm user={user} />;
}
