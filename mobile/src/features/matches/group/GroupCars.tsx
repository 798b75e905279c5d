import { router } from 'expo-router';

import { ListCard, Section } from '@/components';
import type { AssignableCar, GroupTravel, MemberTravel, TransportMode } from '@/lib/api/generated';
import { formatMoney, getFirstName, joinDetails } from '@/lib/formatting';

import { ArrangementCard } from '../ArrangementCard';
import { describeFreeSeats } from '../descriptions';
import { PromptCard } from '../PromptCard';
import { AssignSeatSheet, UnassignSeatSheet } from './CarAssignmentSheets';
import { buildConnectAction } from './buildConnectAction';
import { canAssign, MemberTravelRow, type MemberAction } from './MemberTravelRow';

const TRANSPORT_DESCRIPTIONS: Record<TransportMode, string> = {
  ownCar: 'Own car, no seats offered',
  needSeat: 'Needs a seat',
  organiser: 'Organiser transport',
};

function describeTransport({ hasOutsideCar, transportMode }: MemberTravel): string {
  if (hasOutsideCar) return 'Has a seat outside the group';
  return transportMode ? TRANSPORT_DESCRIPTIONS[transportMode] : '';
}

function GroupCarCard({ travel, car }: { travel: GroupTravel; car: AssignableCar }) {
  const passengers = travel.members.filter(
    ({ carId, golfer }) => carId === car.id && golfer.id !== car.driver.id,
  );
  const isMyCar = travel.members.some(({ isMe, carId }) => isMe && carId === car.id);
  const outsiderCount = car.passengers.length - passengers.length;

  function buildRemoveAction({ golfer }: MemberTravel): MemberAction {
    return {
      label: 'Remove',
      accessibilityLabel: `Remove ${golfer.name} from the car`,
      destructive: true,
      renderSheet: (onClose) => (
        <UnassignSeatSheet tourId={travel.tour.id} golfer={golfer} car={car} onClose={onClose} />
      ),
    };
  }

  return (
    <ArrangementCard
      title={`${getFirstName(car.driver.name)}’s car`}
      subtitle={joinDetails(
        `From ${car.departureCity}`,
        `${formatMoney(car.totalCost)} in total`,
        describeFreeSeats(car.freeSeatCount),
        outsiderCount > 0 && `${outsiderCount} from outside the group`,
      )}
      names={[car.driver, ...car.passengers].map(({ name }) => name)}
      emptySlotCount={car.freeSeatCount}
      shareAmount={car.shareAmount}
      menu={
        isMyCar
          ? { title: 'Car options', actions: [buildConnectAction(travel, 'carpool')] }
          : undefined
      }
    >
      {passengers.map((member) => (
        <MemberTravelRow
          key={member.golfer.id}
          member={member}
          details="Passenger"
          action={canAssign(travel) && buildRemoveAction(member)}
        />
      ))}
    </ArrangementCard>
  );
}

function ListCarPrompt({ travel: { tour, members, cars } }: { travel: GroupTravel }) {
  const me = members.find(({ isMe }) => isMe);
  const canListCar = tour.status === 'open' && me?.isRegistered && !me.carId;
  if (cars.length > 0 && !canListCar) return null;

  const action = { label: 'List my car', onPress: () => router.push(`/tours/${tour.id}/car`) };
  return (
    <PromptCard
      icon="car"
      title={cars.length > 0 ? 'Driving too?' : 'Nobody in the group is driving'}
      message="When a member lists a car, the leader can give its seats to the others."
      action={canListCar ? { ...action, icon: 'add' } : undefined}
    />
  );
}

export function GroupCars({ travel }: { travel: GroupTravel }) {
  const freeCars = travel.cars.filter(({ freeSeatCount }) => freeSeatCount > 0);
  const otherMembers = travel.members.filter(({ carId, hasOutsideCar }) => !carId || hasOutsideCar);

  function findAssignAction({ golfer, isRegistered, carId }: MemberTravel): MemberAction | false {
    if (!canAssign(travel) || !isRegistered || carId || freeCars.length === 0) return false;
    return {
      label: 'Assign',
      accessibilityLabel: `Assign a seat to ${golfer.name}`,
      renderSheet: (onClose) => (
        <AssignSeatSheet
          tourId={travel.tour.id}
          golfer={golfer}
          cars={freeCars}
          onClose={onClose}
        />
      ),
    };
  }

  return (
    <>
      {travel.cars.map((car) => (
        <GroupCarCard key={car.id} travel={travel} car={car} />
      ))}
      <ListCarPrompt travel={travel} />
      {otherMembers.length > 0 && (
        <Section title="Not in a group car">
          <ListCard>
            {otherMembers.map((member) => (
              <MemberTravelRow
                key={member.golfer.id}
                member={member}
                details={describeTransport(member)}
                action={findAssignAction(member)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
