import { View } from 'react-native';

import { AvatarStack, Button, Card, IconText, ItineraryItem, Text, TextSpan } from '@/components';
import type { MyFlight, Stop, StopChoice, Summary, Tour } from '@/lib/api/generated';
import { EQUIPMENT_LABELS, formatList, formatTimeOfDay, joinDetails } from '@/lib/formatting';

import { StopFacts } from '../StopFacts';
import { excludeMe } from './companions';
import { canArrange, openConnect } from './connectLinks';

/** `18 holes · A class caddy · trolley` */
function describeChoice(tour: Tour, choice: StopChoice): string {
  return joinDetails(
    `${choice.holes} holes`,
    tour.caddyCategories.find(({ id }) => id === choice.caddyCategoryId)?.caddyName,
    choice.equipment !== 'none' && EQUIPMENT_LABELS[choice.equipment].toLowerCase(),
  );
}

function Flightmates({ flight }: { flight: MyFlight }) {
  const otherNames = excludeMe(flight.members).map(({ golfer }) => golfer.name);

  return (
    <View className="gap-1 pt-1.5">
      <AvatarStack
        names={flight.members.map(({ golfer }) => golfer.name)}
        emptySlotCount={flight.openSpotCount}
      />
      <Text variant="secondary">
        {otherNames.length > 0 ? `With ${formatList(otherNames)}` : 'No flightmates yet'}
      </Text>
    </View>
  );
}

function StopPlan({ summary, stop }: { summary: Summary; stop: Stop }) {
  const { tour, registration, flights } = summary;
  const choice = registration.stopChoices.find(({ stopId }) => stopId === stop.id);
  const flight = flights.find(({ stopId }) => stopId === stop.id);
  const awaitsDraw = !flight && tour.status === 'closed' && registration.status === 'submitted';

  return (
    <>
      <Text variant="strong">
        {stop.courseName}
        {!!flight?.teeTime && (
          <>
            {' · '}
            <TextSpan color="accent">{formatTimeOfDay(flight.teeTime)}</TextSpan>
          </>
        )}
      </Text>
      {choice && <Text variant="secondary">{describeChoice(tour, choice)}</Text>}
      <StopFacts stop={stop} />
      {!!choice?.instructions && <IconText icon="chatbox-outline" text={choice.instructions} />}
      {flight && <Flightmates flight={flight} />}
      {awaitsDraw && <IconText icon="golf-outline" text="No flight yet" />}
      {!flight && canArrange(summary) && (
        <Button
          compact
          variant="text"
          icon="golf-outline"
          label="Find a flight"
          accessibilityLabel={`Find a flight at ${stop.courseName}`}
          className="-mb-2 self-start"
          onPress={() => openConnect({ tourId: tour.id, tab: 'flights', stopId: stop.id })}
        />
      )}
    </>
  );
}

export function ItineraryCard({ summary }: { summary: Summary }) {
  const { stops } = summary.tour;

  return (
    <Card>
      <View>
        {stops.map((stop, index) => (
          <ItineraryItem key={stop.id} date={stop.date} isLast={index === stops.length - 1}>
            <StopPlan summary={summary} stop={stop} />
          </ItineraryItem>
        ))}
      </View>
    </Card>
  );
}
