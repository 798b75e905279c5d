import { useState } from 'react';

import { OptionCard } from '@/components';
import { useAssignGroupCarMutation, type AssignableCar, type Golfer } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';

import { BillEffectCard } from '../BillEffect';
import { describeFreeSeats } from '../descriptions';
import { MatchActionSheet } from '../MatchActionSheet';

interface SeatSheetProps {
  tourId: string;
  golfer: Golfer;
  onClose: () => void;
}

export function AssignSeatSheet({
  tourId,
  golfer,
  cars,
  onClose,
}: SeatSheetProps & { cars: readonly AssignableCar[] }) {
  const [assignCar] = useAssignGroupCarMutation();
  const [carId, setCarId] = useState(cars[0]?.id ?? null);
  const selectedCar = cars.find(({ id }) => id === carId);

  return (
    <MatchActionSheet
      title={`A seat for ${golfer.name}`}
      message="It takes effect at once. We will tell everyone in the car, and they can cancel."
      confirmLabel="Assign seat"
      confirmDisabled={!selectedCar}
      successMessage={`${golfer.name} has a seat.`}
      onConfirm={() => assignCar({ tourId, body: { userId: golfer.id, carId } })}
      onClose={onClose}
    >
      {cars.map((car) => (
        <OptionCard
          key={car.id}
          icon="car"
          title={car.driver.name}
          description={joinDetails(
            `From ${car.departureCity}`,
            describeFreeSeats(car.freeSeatCount),
          )}
          selected={car === selectedCar}
          onPress={() => setCarId(car.id)}
        />
      ))}
      {selectedCar && (
        <BillEffectCard
          subject="Each share"
          effect={{
            currentAmount: selectedCar.shareAmount,
            newAmount: selectedCar.nextShareAmount,
          }}
        />
      )}
    </MatchActionSheet>
  );
}

export function UnassignSeatSheet({
  tourId,
  golfer,
  car,
  onClose,
}: SeatSheetProps & { car: AssignableCar }) {
  const [assignCar] = useAssignGroupCarMutation();

  return (
    <MatchActionSheet
      destructive
      title={`Remove ${golfer.name}?`}
      message={`${golfer.name} will lose the seat in ${car.driver.name}’s car. We will tell everyone in it.`}
      confirmLabel="Remove passenger"
      successMessage={`${golfer.name} is no longer in that car.`}
      onConfirm={() => assignCar({ tourId, body: { userId: golfer.id, carId: null } })}
      onClose={onClose}
    >
      <BillEffectCard
        subject="Each share"
        effect={{ currentAmount: car.shareAmount, newAmount: car.shareAmountAfterRemoval }}
      />
    </MatchActionSheet>
  );
}
