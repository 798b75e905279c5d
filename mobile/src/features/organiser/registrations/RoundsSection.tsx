import { View } from 'react-native';

import { Card, IconText, ItineraryItem, Section, Text } from '@/components';
import type { OrganiserRegistration, RosterChoice } from '@/lib/api/generated';
import { formatTimeOfDay, joinDetails } from '@/lib/formatting';

import { formatCompanions } from './formatCompanions';

function describeFlight(
  { flights, user }: OrganiserRegistration,
  { stopId }: RosterChoice,
): string {
  const flight = flights.find((candidate) => candidate.stopId === stopId);
  if (!flight) return 'No flight yet';
  const flightmates = formatCompanions(flight.members, user.id);
  return joinDetails(
    flight.teeTime && formatTimeOfDay(flight.teeTime),
    flightmates ? `With ${flightmates}` : 'No flightmates yet',
  );
}

export function RoundsSection({ registration }: { registration: OrganiserRegistration }) {
  const { stopChoices, status } = registration;
  if (stopChoices.length === 0) return null;

  return (
    <Section title="Rounds">
      <Card>
        <View>
          {stopChoices.map((choice, index) => (
            <ItineraryItem
              key={choice.stopId}
              date={choice.date}
              isLast={index === stopChoices.length - 1}
            >
              <Text variant="strong">{choice.courseName}</Text>
              <Text variant="secondary">
                {joinDetails(
                  `${choice.holes} holes`,
                  choice.caddyName ?? 'no caddy',
                  choice.equipment !== 'none' && choice.equipment,
                )}
              </Text>
              {status === 'submitted' && (
                <IconText icon="golf-outline" text={describeFlight(registration, choice)} />
              )}
              {!!choice.instructions && (
                <IconText
                  icon="chatbubble-ellipses-outline"
                  color="accent"
                  text={choice.instructions}
                />
              )}
            </ItineraryItem>
          ))}
        </View>
      </Card>
    </Section>
  );
}
