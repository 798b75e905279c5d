import { View } from 'react-native';

import { Banner, CityField, FieldError, OptionCard, ScreenHeading, Text } from '@/components';
import type { TransportMode } from '@/lib/api/generated';
import { formatFee, TRANSPORT_MODE_LABELS } from '@/lib/formatting';

import type { StepProps } from './types';

export function TravelStep({
  tour,
  choices,
  onChange,
  errors,
  disabled,
  arrangements,
  golferName,
}: StepProps) {
  const driver = arrangements?.car?.occupants.find(({ isDriver, isMe }) => isDriver && !isMe);

  function getOptionProps(transportMode: TransportMode) {
    const selected = choices.transportMode === transportMode;
    return {
      title: TRANSPORT_MODE_LABELS[transportMode],
      selected,
      disabled,
      onPress: () => !selected && onChange({ transportMode }),
    };
  }

  return (
    <>
      <ScreenHeading title={`How will ${golferName ?? 'you'} get there?`} />
      <CityField
        label="Departure city"
        value={choices.departureCity}
        error={errors?.departureCity}
        disabled={disabled}
        onChange={(departureCity) => onChange({ departureCity })}
      />
      <View role="radiogroup" aria-label="Transport" className="gap-2 pt-2">
        <Text variant="label">Transport</Text>
        <FieldError message={errors?.transportMode} />
        <OptionCard
          icon="car-sport"
          description="Drive, and offer any spare seats to share the cost"
          {...getOptionProps('ownCar')}
        />
        <OptionCard
          icon="people"
          description={
            driver
              ? `In ${driver.golfer.name}’s car`
              : 'Ride in another golfer’s car and split its cost'
          }
          {...getOptionProps('needSeat')}
        />
        {choices.transportMode === 'needSeat' && !driver && (
          <Banner
            message={`This lists ${golferName ?? 'you'} in Match & Connect once registered, so that drivers can offer a seat.`}
          />
        )}
        <OptionCard
          icon="bus"
          description={tour.transportNote || 'Travel with the tour'}
          detail={formatFee(tour.organiserTransportFee)}
          {...getOptionProps('organiser')}
        />
      </View>
    </>
  );
}
