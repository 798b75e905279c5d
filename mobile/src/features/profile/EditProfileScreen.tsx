import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';

import { navigateBack, Screen, useToast } from '@/components';
import { DiscardChangesGuard } from '@/lib/forms/DiscardChangesGuard';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { ContactFields } from './ContactFields';
import { GolferFields } from './GolferFields';
import { ProfileFormFooter } from './ProfileFormFooter';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen() {
  const { control, saveProfile, isSaved } = useProfileForm(useCurrentUser());
  const { isDirty } = useFormState({ control });
  const showToast = useToast();

  // An effect, because the guard has to be released before the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast('Profile saved');
    navigateBack();
  }, [isSaved, showToast]);

  return (
    <Screen
      title="Edit profile"
      footer={<ProfileFormFooter control={control} label="Save" onSave={saveProfile} />}
    >
      <GolferFields control={control} />
      <ContactFields control={control} />
      <DiscardChangesGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
