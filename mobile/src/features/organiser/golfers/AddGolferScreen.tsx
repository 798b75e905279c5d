import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  Button,
  FooterNote,
  FormOptionTiles,
  FormTextField,
  Screen,
  ScreenHeading,
  StepProgress,
  useToast,
} from '@/components';
import { STEPS } from '@/features/registration/steps/stepRules';
import { useAddGolferMutation } from '@/lib/api/generated';
import { GENDER_LABELS, toOptions } from '@/lib/formatting';
import { DiscardChangesGuard } from '@/lib/forms/DiscardChangesGuard';
import { phoneSchema } from '@/lib/forms/phoneSchema';
import { setFormErrors } from '@/lib/forms/setFormErrors';
import { useIsOnline } from '@/lib/store/useIsOnline';

const formSchema = z.object({
  name: z.string().trim().min(1, 'Enter the golfer’s full name'),
  phone: phoneSchema,
  gender: z.enum(['female', 'male', 'unspecified'], 'Choose one'),
});

export function AddGolferScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [addGolfer] = useAddGolferMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', phone: '' },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  const submitForm = form.handleSubmit(async (body) => {
    const { data: registration, error } = await addGolfer({ tourId, body });
    if (!registration) return setFormErrors(form, error);
    const tourPath = `/organiser/tours/${tourId}` as const;
    if (registration.status === 'draft') {
      return router.replace(`${tourPath}/golfers/${registration.userId}/edit`);
    }
    showToast('This number is already on the tour.', 'info');
    router.replace(`${tourPath}/registrations/${registration.id}`);
  });

  return (
    <Screen
      title={`Step 1 of ${STEPS.review}`}
      banner={<StepProgress currentStep={1} stepCount={STEPS.review} />}
      footer={
        <>
          {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button
            label="Next"
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={() => submitForm()}
          />
          {!isOnline && <FooterNote text="You can add a golfer once you are back online." />}
        </>
      }
    >
      <ScreenHeading
        title="Add a golfer"
        subtitle="For someone who phoned or messaged you. They find the tour when they sign in with this number."
      />
      <View className="gap-5 pt-2">
        <FormTextField
          control={form.control}
          name="name"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Mobile number"
          placeholder="0300 1234567"
          hint="A number that already has an account keeps its own name."
          keyboardType="phone-pad"
          autoComplete="off"
        />
        <FormOptionTiles
          control={form.control}
          name="gender"
          label="Gender"
          options={toOptions(GENDER_LABELS)}
        />
      </View>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
