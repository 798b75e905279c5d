import { router } from 'expo-router';
import { useState } from 'react';

import type { MenuAction } from '@/components';
import type { CarOccupant, MyCar, TourHeading } from '@/lib/api/generated';
import { formatMoney, joinDetails } from '@/lib/formatting';

import { ArrangementCard } from '../ArrangementCard';
import { CompanionRow } from '../CompanionRow';
import { describeFreeSeats } from '../descriptions';
import { CancelSeatSheet } from './CancelSeatSheet';

export function MyCarCard({ tour, myCar }: { tour: TourHeading; myCar: MyCar }) {
  const [cancelledSeatId, setCancelledSeatId] = useState<string | null>(null);
  const { car, occupants, isDriver } = myCar;
  const companions = occupants.filter(({ isMe }) => !isMe);
  const cancelledOccupant = occupants.find(({ seatId }) => seatId === cancelledSeatId);

  function buildRemoveAction({ golfer, seatId }: CarOccupant): MenuAction {
    return {
      label: `Remove ${golfer.name}`,
      icon: 'person-remove-outline',
      onPress: () => setCancelledSeatId(seatId),
    };
  }

  const editAction: MenuAction = {
    label: 'Edit car',
    description: tour.status === 'open' ? 'Seats, cost, city and note' : 'Registration closed',
    icon: 'create-outline',
    disabled: tour.status !== 'open',
    onPress: () => router.push(`/tours/${tour.id}/car`),
  };
  const cancelAction: MenuAction = {
    label: isDriver ? 'Cancel car' : 'Give up my seat',
    icon: 'close-circle-outline',
    destructive: true,
    onPress: () => setCancelledSeatId(myCar.seatId),
  };
  const actions = isDriver
    ? [editAction, ...companions.map(buildRemoveAction), cancelAction]
    : [cancelAction];

  return (
    <>
      <ArrangementCard
        title={`From ${car.departureCity}`}
        subtitle={joinDetails(
          `${formatMoney(car.totalCost)} in total`,
          describeFreeSeats(myCar.freeSeatCount),
        )}
        names={occupants.map(({ golfer }) => golfer.name)}
        emptySlotCount={myCar.freeSeatCount}
        shareAmount={myCar.shareAmount}
        note={car.note}
        menu={{ title: 'Car options', actions }}
      >
        {companions.map((occupant) => (
          <CompanionRow
            key={occupant.seatId}
            companion={occupant}
            details={occupant.isDriver ? 'Driver' : 'Passenger'}
          />
        ))}
      </ArrangementCard>
      {cancelledOccupant && (
        <CancelSeatSheet
          myCar={myCar}
          occupant={cancelledOccupant}
          onClose={() => setCancelledSeatId(null)}
        />
      )}
    </>
  );
}
