import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, DateMarker, FieldError, IconButton, Text, Touchable } from '@/components';
import { amountSchema, formatMoney, joinDetails } from '@/lib/formatting';

import { useTourForm } from './fields';
import type { StopFormValues } from './tourFormSchema';

interface StopCardProps {
  index: number;
  onEdit: () => void;
  onOpenMenu: () => void;
}

function describeFullRoundFee(typedFee: string): string {
  const fee = amountSchema.safeParse(typedFee);
  return fee.success ? `${formatMoney(fee.data)} for 18 holes` : 'No fees yet';
}

export function StopCard({ index, onEdit, onOpenMenu }: StopCardProps) {
  const { control, getFieldState } = useTourForm();
  const stop = useWatch({ control, name: `stops.${index}` });
  const formState = useFormState({ control, name: `stops.${index}` });
  const errorMessage = (Object.keys(stop) as (keyof StopFormValues)[])
    .map((name) => getFieldState(`stops.${index}.${name}`, formState).error?.message)
    .find(Boolean);

  return (
    <Card>
      <View className="flex-row items-center gap-1">
        <Touchable
          containerClassName="flex-1"
          className="flex-row items-center gap-3"
          onPress={onEdit}
        >
          {!!stop.date && <DateMarker date={stop.date} />}
          <View className="flex-1">
            <Text variant="strong">{stop.courseName}</Text>
            <Text variant="secondary">
              {joinDetails(stop.city, stop.lunchIncluded && 'lunch', stop.hotelName)}
            </Text>
            <Text variant="secondary">{describeFullRoundFee(stop.fee18)}</Text>
          </View>
        </Touchable>
        <IconButton
          plain
          icon="ellipsis-horizontal"
          label={`Options for stop ${index + 1}`}
          onPress={onOpenMenu}
        />
      </View>
      {!!errorMessage && <FieldError message={errorMessage} />}
    </Card>
  );
}
