import { ListCard, ListRow, Section } from '@/components';
import type { OrganiserRegistration } from '@/lib/api/generated';
import { joinDetails, ROOM_TYPE_LABELS, TRANSPORT_MODE_LABELS } from '@/lib/formatting';

import { formatCompanions } from './formatCompanions';

function describeCar({ car, user, transportMode }: OrganiserRegistration): string | false {
  if (!car) return transportMode === 'needSeat' && 'No seat yet';
  if (car.driver.id !== user.id) return `Rides with ${car.driver.name}`;
  const passengers = formatCompanions(car.passengers, user.id);
  return passengers ? `Drives ${passengers}` : 'No passengers yet';
}

function describeRoomMate({ roomMate, roomType }: OrganiserRegistration): string | undefined {
  if (roomMate) return `With ${roomMate.name}`;
  return roomType === 'shared' ? 'No room-mate yet' : undefined;
}

function describeTransport({ car, transportMode }: OrganiserRegistration): string {
  if (car) return 'Carpool';
  return transportMode ? TRANSPORT_MODE_LABELS[transportMode] : 'Transport not chosen';
}

export function TravelSection({ registration }: { registration: OrganiserRegistration }) {
  const { departureCity, group, roomType, user } = registration;

  return (
    <Section title="Travel and room">
      <ListCard>
        <ListRow
          icon="car"
          title={describeTransport(registration)}
          subtitle={joinDetails(
            departureCity && `From ${departureCity}`,
            describeCar(registration),
          )}
        />
        <ListRow
          icon="bed"
          title={roomType ? ROOM_TYPE_LABELS[roomType] : 'Room not chosen'}
          subtitle={describeRoomMate(registration)}
        />
        {group && (
          <ListRow
            icon="people"
            title={
              group.leader.id === user.id ? 'Leads a group' : `In ${group.leader.name}’s group`
            }
            subtitle={formatCompanions(group.members, user.id) || 'No other members yet'}
          />
        )}
      </ListCard>
    </Section>
  );
}
