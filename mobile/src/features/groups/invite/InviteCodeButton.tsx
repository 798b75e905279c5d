import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components';
import { isRefusal, toRequestError } from '@/lib/api/errors';
import { useLazyGetInviteQuery } from '@/lib/api/generated';

import { inviteCodeSchema } from '../inviteCode';

export const INVITE_CODE_LABEL = 'I have an invite code';

const formSchema = z.object({ code: inviteCodeSchema });

interface InviteCodeButtonProps {
  /** Accepts only an invite to this tour. */
  tourId?: string;
}

/** Checks the code before it navigates, so that a mistyped one can be corrected in place. */
export function InviteCodeSheet({
  tourId,
  onClose,
}: InviteCodeButtonProps & { onClose: () => void }) {
  const [getInvite] = useLazyGetInviteQuery();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ code }) => {
    const { error } = await getInvite({ code, tourId });
    if (error) {
      form.setError(isRefusal(error) ? 'code' : 'root', { message: toRequestError(error).message });
      return;
    }
    onClose();
    router.push(`/join/${code}`);
  });

  return (
    <Sheet
      visible
      title="Join a friend’s group"
      error={errors.root?.message}
      footer={<Button label="Find group" loading={isSubmitting} onPress={() => submitForm()} />}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label="Invite code"
        hint="Type the code, or paste the whole link."
        placeholder="K7QM 4TXD"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

export function InviteCodeButton({ tourId }: InviteCodeButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon="ticket-outline"
        label={INVITE_CODE_LABEL}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <InviteCodeSheet tourId={tourId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
