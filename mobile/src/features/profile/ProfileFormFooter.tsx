import { useFormState } from 'react-hook-form';

import { Banner, Button } from '@/components';

import type { ProfileFormControl } from './useProfileForm';

interface ProfileFormFooterProps {
  control: ProfileFormControl;
  label: string;
  onSave: () => Promise<void>;
}

export function ProfileFormFooter({ control, label, onSave }: ProfileFormFooterProps) {
  const { errors } = useFormState({ control });

  return (
    <>
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <Button label={label} onPress={onSave} />
    </>
  );
}
