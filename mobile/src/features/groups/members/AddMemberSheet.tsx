import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet, Text, useToast } from '@/components';
import { useInviteGroupMemberMutation } from '@/lib/api/generated';
import { phoneSchema } from '@/lib/forms/phoneSchema';
import { setFormErrors } from '@/lib/forms/setFormErrors';

const formSchema = z.object({ phone: phoneSchema });

export function AddMemberSheet({ tourId, onClose }: { tourId: string; onClose: () => void }) {
  const showToast = useToast();
  const [inviteMember] = useInviteGroupMemberMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { phone: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (body) => {
    const result = await inviteMember({ tourId, body });
    if (result.error) return setFormErrors(form, result.error);
    onClose();
    showToast('Their place is held. Tap their number to send the invite.', 'success');
  });

  return (
    <Sheet
      visible
      title="Add a friend"
      error={errors.root?.message}
      footer={<Button label="Add to group" loading={isSubmitting} onPress={() => submitForm()} />}
      onClose={onClose}
    >
      <Text variant="secondary">
        We hold a place for this number. Your friend finds the invitation on Home, even if they sign
        up later.
      </Text>
      <FormTextField
        autoFocus
        control={form.control}
        name="phone"
        label="Mobile number"
        hint="Type it, or paste it from your contacts."
        placeholder="0300 1234567"
        keyboardType="phone-pad"
        autoComplete="off"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
