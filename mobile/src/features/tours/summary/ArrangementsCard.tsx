import { router } from 'expo-router';

import { ListCard, ListRow } from '@/components';
import type { MyCar, Summary } from '@/lib/api/generated';
import { formatCount, formatMoney, getFirstName, joinDetails } from '@/lib/formatting';

import { isTourActive } from '../tourStatus';
import { excludeMe, formatFirstNames } from './companions';
import { canArrange, openConnect } from './connectLinks';

const MAX_GROUP_SIZE = 4;

interface SummaryProps {
  summary: Summary;
}

function describeCar({ car, occupants, isDriver, shareAmount, freeSeatCount }: MyCar) {
  const driverName = getFirstName(occupants.find((each) => each.isDriver)?.golfer.name ?? '');
  const passengers = excludeMe(occupants).filter((each) => !each.isDriver);
  const details = joinDetails(
    passengers.length > 0 && `With ${formatFirstNames(passengers)}`,
    occupants.length > 1 ? `${formatMoney(shareAmount)} each` : 'No passengers yet',
    isDriver && freeSeatCount > 0 && `${formatCount(freeSeatCount, 'seat')} free`,
  );
  return {
    title: `From ${car.departureCity} in ${isDriver ? 'your' : `${driverName}’s`} car`,
    subtitle: car.note ? `${details}\n${car.note}` : details,
  };
}

function TransportRow({ summary }: SummaryProps) {
  const { tour, registration, car } = summary;
  const departure = `From ${registration.departureCity}`;
  const openCarpool = () => openConnect({ tourId: tour.id, tab: 'carpool' });

  if (car) {
    const onPress = isTourActive(tour) ? openCarpool : undefined;
    return <ListRow icon="car" {...describeCar(car)} onPress={onPress} />;
  }
  if (registration.transportMode === 'organiser') {
    const title = `${departure} by organiser transport`;
    return <ListRow icon="bus" title={title} subtitle={tour.transportNote} />;
  }

  const needsSeat = registration.transportMode === 'needSeat';
  const title = needsSeat ? `${departure}, no seat yet` : `${departure} in your own car`;
  if (!canArrange(summary)) return <ListRow icon="car" title={title} />;
  return (
    <ListRow
      icon="car"
      title={title}
      subtitle={needsSeat ? 'Find a seat' : 'Offer a seat and split the cost'}
      subtitleColor="accent"
      onPress={openCarpool}
    />
  );
}

function RoomRow({ summary }: SummaryProps) {
  const { tour, registration, room } = summary;
  const openRooms = () => openConnect({ tourId: tour.id, tab: 'rooms' });

  if (room) {
    const subtitle = `With ${room.roomMate.golfer.name}`;
    const onPress = isTourActive(tour) ? openRooms : undefined;
    return <ListRow icon="bed" title="Shared room" subtitle={subtitle} onPress={onPress} />;
  }
  if (registration.roomType !== 'shared') {
    return <ListRow icon="bed" title="Single room" subtitle={tour.accommodationNote} />;
  }
  if (!canArrange(summary)) {
    return <ListRow icon="bed" title="No room-mate yet" subtitle="Billed at the single rate" />;
  }
  return (
    <ListRow
      icon="bed"
      title="No room-mate yet"
      subtitle="Find one to pay the shared rate"
      subtitleColor="accent"
      onPress={openRooms}
    />
  );
}

function GroupRow({ summary: { tour, group } }: SummaryProps) {
  const openGroup = () => router.push(`/tours/${tour.id}/group`);

  if (!group) {
    return (
      <ListRow
        icon="people"
        title="Not in a group"
        subtitle="Start or join one with friends"
        subtitleColor="accent"
        onPress={openGroup}
      />
    );
  }
  const others = excludeMe(group.members);
  return (
    <ListRow
      icon="people"
      title={group.isLeader ? 'Your group' : `${getFirstName(group.leader.name)}’s group`}
      subtitle={joinDetails(
        others.length > 0 && `With ${formatFirstNames(others)}`,
        `${group.members.length} of ${MAX_GROUP_SIZE} players`,
      )}
      onPress={openGroup}
    />
  );
}

/** Transport, room and group. A row that is still unarranged links to where it can be arranged. */
export function ArrangementsCard({ summary }: SummaryProps) {
  const hasGroupRow = summary.group !== null || summary.tour.status === 'open';

  return (
    <ListCard>
      <TransportRow summary={summary} />
      <RoomRow summary={summary} />
      {hasGroupRow && <GroupRow summary={summary} />}
    </ListCard>
  );
}
