import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Banner,
  Button,
  Card,
  FooterNote,
  FormCityField,
  FormNumberStepper,
  FormTextField,
  navigateBack,
  playSuccessHaptic,
  Screen,
  ScreenHeading,
  useToast,
} from '@/components';
import { useCreateCarMutation, useUpdateCarMutation, type CarpoolBoard } from '@/lib/api/generated';
import { DiscardChangesGuard } from '@/lib/forms/DiscardChangesGuard';
import { setFormErrors } from '@/lib/forms/setFormErrors';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { formatOtherNames } from '../descriptions';
import { carFormSchema, getCarFormDefaults, MAX_SEAT_COUNT } from './carFormSchema';
import { CarQuoteCard } from './CarQuoteCard';

export function CarForm({ board, banner }: { board: CarpoolBoard; banner: ReactNode }) {
  const { tour, myCar } = board;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [createCar] = useCreateCarMutation();
  const [updateCar] = useUpdateCarMutation();
  const form = useForm({
    resolver: zodResolver(carFormSchema),
    defaultValues: getCarFormDefaults(board),
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const [seatsTotal, totalCostText] = useWatch({ control, name: ['seatsTotal', 'totalCost'] });
  const passengers = myCar?.occupants.filter(({ isDriver }) => !isDriver) ?? [];
  const errorMessage = errors.root?.message ?? errors.seatsTotal?.message;

  const submitForm = form.handleSubmit(async (body) => {
    const result = myCar
      ? await updateCar({ carId: myCar.car.id, body })
      : await createCar({ tourId: tour.id, body });
    if (result.error) return setFormErrors(form, result.error);
    playSuccessHaptic();
    showToast(myCar ? 'Your car is updated.' : 'Your car is listed.', 'success');
  });

  // Leaving after the render lets the guard release the screen first.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  const footer = (
    <>
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      {!isOnline && <FooterNote text="Reconnect to save your car." />}
      <Button
        label={myCar ? 'Save changes' : 'List car'}
        loading={isSubmitting}
        disabled={!isOnline}
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <Screen title={tour.title} banner={banner} footer={footer}>
      <ScreenHeading
        title={myCar ? 'Edit your car' : 'List your car'}
        subtitle="Everyone in it pays an equal share, you too."
      />
      <FormCityField control={control} name="departureCity" label="Leaving from" />
      <Card>
        <FormNumberStepper
          control={control}
          name="seatsTotal"
          label="Passenger seats"
          description="Not counting yours"
          min={Math.max(1, passengers.length)}
          max={MAX_SEAT_COUNT}
        />
      </Card>
      <FormTextField
        control={control}
        name="totalCost"
        label="Total cost"
        hint="Fuel and tolls for the whole tour."
        prefix="PKR"
        keyboardType="number-pad"
      />
      <CarQuoteCard tourId={tour.id} seatsTotal={seatsTotal} totalCostText={totalCostText} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label="Pick-up and luggage (optional)"
        hint="For example: Liberty Chowk at 6 am, one golf bag each."
      />
      {passengers.length > 0 && (
        <Banner
          message={`We will tell ${formatOtherNames(passengers)} about a new cost, city or note.`}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
