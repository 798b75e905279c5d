import { View } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  Deferred,
  DiamondDivider,
  IconText,
  ItineraryItem,
  ListCard,
  ScreenHeading,
  Section,
  Text,
  ValueRow,
} from '@/components';
import type { RegistrationState, Stop, Tour } from '@/lib/api/generated';
import {
  formatDateRange,
  formatDateTime,
  formatFee,
  formatWithPattern,
  joinDetails,
} from '@/lib/formatting';

import { StopFacts } from '../StopFacts';
import { getPlacesBadge, getRegistrationBadge, getTourBadge, isTourActive } from '../tourStatus';
import {
  CLOSED_TO_EDITS_MESSAGE,
  hasStatusNotice,
  OrganiserContactRow,
  TourStatusNotice,
} from '../TourStatusNotice';
import { FeeTable } from './FeeTable';

interface TourDetailsBodyProps {
  /** Without `placesLeft`, as in the organiser's preview, the whole capacity counts as free. */
  tour: Tour & { placesLeft?: number | null };
  /** The golfer's submitted registration, whose status replaces the invitation to register. */
  registration?: RegistrationState | null;
}

function TourOverview({ tour, registration }: TourDetailsBodyProps) {
  const takesRegistrations = !registration && (tour.status === 'open' || tour.status === 'draft');
  const badge =
    registration && isTourActive(tour)
      ? getRegistrationBadge(registration.status)
      : getTourBadge(tour.status);
  const placesLeft = takesRegistrations ? (tour.placesLeft ?? tour.capacity) : null;

  return (
    <>
      {!hasStatusNotice(tour) && (
        <View className="flex-row flex-wrap gap-2">
          <Badge {...badge} />
          {placesLeft !== null && <Badge {...getPlacesBadge(placesLeft)} />}
        </View>
      )}
      <ScreenHeading
        title={tour.title}
        subtitle={joinDetails(
          formatDateRange(tour.startDate, tour.endDate, { withYear: true }),
          takesRegistrations && `register by ${formatDateTime(tour.registrationClosesAt)}`,
        )}
      />
      <TourStatusNotice
        tour={tour}
        closedMessage={registration ? CLOSED_TO_EDITS_MESSAGE : undefined}
      />
      {placesLeft === 0 && (
        <Banner
          icon="hourglass-outline"
          message="Every place is taken. Join the waitlist and we will tell you if one comes free. You pay nothing until then."
        />
      )}
      {!!tour.description && <Text>{tour.description}</Text>}
    </>
  );
}

function StopList({ stops }: { stops: Stop[] }) {
  return (
    <Card>
      <View>
        {stops.map((stop, index) => (
          <ItineraryItem key={stop.id} date={stop.date} isLast={index === stops.length - 1}>
            <Text variant="strong">{stop.courseName}</Text>
            <Text variant="secondary">
              {joinDetails(formatWithPattern(stop.date, 'EEEE'), stop.city)}
            </Text>
            <StopFacts stop={stop} />
          </ItineraryItem>
        ))}
      </View>
    </Card>
  );
}

function FeesAndContact({ tour }: { tour: Tour }) {
  return (
    <>
      {tour.stops.length > 0 && (
        <Section title="Course fees in PKR">
          <FeeTable stops={tour.stops} />
        </Section>
      )}
      <Section title="Caddies and trolleys">
        <Card>
          {tour.caddyCategories.map(({ id, name, feePerRound }) => (
            <ValueRow key={id} label={`${name}, per round`} value={formatFee(feePerRound)} />
          ))}
          <ValueRow label="Trolley" value="Free" />
        </Card>
      </Section>
      <Section title="Accommodation">
        <Card>
          <ValueRow label="Single room" value={formatFee(tour.singleRoomFee)} />
          <ValueRow label="Shared room, each" value={formatFee(tour.sharedRoomFee)} />
          {!!tour.accommodationNote && (
            <IconText icon="bed-outline" text={tour.accommodationNote} />
          )}
        </Card>
      </Section>
      <Section title="Getting there">
        <Card>
          <ValueRow label="Organiser transport" value={formatFee(tour.organiserTransportFee)} />
          {!!tour.transportNote && <IconText icon="bus-outline" text={tour.transportNote} />}
          <IconText
            icon="car-outline"
            text="Or drive, or share a car with other golfers and split its cost."
          />
        </Card>
      </Section>
      {!!tour.contactPhone && !hasStatusNotice(tour) && (
        <Section title="Questions">
          <ListCard>
            <OrganiserContactRow phone={tour.contactPhone} />
          </ListCard>
        </Section>
      )}
    </>
  );
}

/** Everything under a tour's cover. It runs no query, so the organiser's preview can show it too. */
export function TourDetailsBody({ tour, registration }: TourDetailsBodyProps) {
  return (
    <>
      <TourOverview tour={tour} registration={registration} />
      <DiamondDivider />
      {tour.stops.length > 0 && (
        <Section title="Stops">
          <StopList stops={tour.stops} />
        </Section>
      )}
      <Deferred>
        <FeesAndContact tour={tour} />
      </Deferred>
    </>
  );
}
