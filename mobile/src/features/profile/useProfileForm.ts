import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useUpdateMeMutation, type User } from '@/lib/api/generated';
import { setFormErrors } from '@/lib/forms/setFormErrors';

import {
  getProfileFormValues,
  profileSchema,
  type ProfileChanges,
  type ProfileFormValues,
} from './profileForm';

export type ProfileFormControl = Control<ProfileFormValues, unknown, ProfileChanges>;

/** Returns the form for `user`'s profile. The session slice stores the saved user. */
export function useProfileForm(user: User) {
  const [updateMe, { isSuccess: isSaved }] = useUpdateMeMutation();
  const form = useForm<ProfileFormValues, unknown, ProfileChanges>({
    resolver: zodResolver(profileSchema),
    defaultValues: getProfileFormValues(user),
  });

  const saveProfile = form.handleSubmit(async (body) => {
    const { error } = await updateMe({ body });
    if (error) setFormErrors(form, error);
  });

  return { control: form.control, saveProfile: () => saveProfile(), isSaved };
}
