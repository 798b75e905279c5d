import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  AmountFooter,
  Button,
  Deferred,
  ListCard,
  ListRow,
  Section,
  Skeleton,
  SkeletonCard,
  SkeletonHeading,
  SkeletonRows,
} from '@/components';
import { useGetSummaryQuery, type Summary } from '@/lib/api/generated';
import { QueryScreen } from '@/lib/query/QueryScreen';

import { CancelRegistrationButton } from '../CancelRegistrationButton';
import { renderNotRegistered } from '../NotRegisteredState';
import { hasSubmitted } from '../tourPaths';
import { isTourActive } from '../tourStatus';
import { AnnouncementsSection } from './AnnouncementsSection';
import { ArrangementsCard } from './ArrangementsCard';
import { CancellationDetails } from './CancellationDetails';
import { ContactsSection } from './ContactsSection';
import { EditChoicesButton } from './EditChoicesButton';
import { InactiveRegistration } from './InactiveRegistration';
import { ItineraryCard } from './ItineraryCard';
import { SummaryHeading } from './SummaryHeading';

const SKELETON = (
  <Skeleton>
    <SkeletonHeading />
    <SkeletonRows />
    <SkeletonCard />
  </Skeleton>
);

function TourLinks({ tourId }: { tourId: string }) {
  return (
    <Section title="About this tour">
      <ListCard>
        <ListRow
          icon="map"
          title="Tour details and fees"
          onPress={() => router.push(`/tours/${tourId}`)}
        />
        <ListRow
          icon="document-text"
          title="Important notes"
          onPress={() => router.push(`/tours/${tourId}/notes`)}
        />
      </ListCard>
    </Section>
  );
}

function SummaryContent({ summary }: { summary: Summary }) {
  const { tour } = summary;
  const isCancelled = tour.status === 'cancelled';

  return (
    <>
      <SummaryHeading summary={summary} />
      {!isCancelled && <ArrangementsCard summary={summary} />}
      <AnnouncementsSection announcements={summary.announcements} />
      {!isCancelled && (
        <Section title="Itinerary">
          <ItineraryCard summary={summary} />
        </Section>
      )}
      <Deferred>
        <ContactsSection summary={summary} />
        <TourLinks tourId={tour.id} />
        {isTourActive(tour) && (
          <CancelRegistrationButton isDraft={false} tourId={tour.id}>
            <CancellationDetails summary={summary} />
          </CancelRegistrationButton>
        )}
      </Deferred>
    </>
  );
}

function renderFooter(summary: Summary): ReactNode {
  if (!hasSubmitted(summary)) return null;

  const openInvoice = () => router.push(`/tours/${summary.tour.id}/invoice`);
  if (summary.tour.status === 'cancelled') {
    const hasPayments = summary.registration.invoice.payments.length > 0;
    return hasPayments && <Button variant="outline" label="View payments" onPress={openInvoice} />;
  }
  return (
    <AmountFooter
      label="Estimated total"
      amount={summary.registration.invoice.totalAmount}
      action={{ label: 'View invoice', variant: 'outline', onPress: openInvoice }}
    />
  );
}

export function TourSummaryScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const summaryQuery = useGetSummaryQuery({ tourId });
  const loadedSummary = summaryQuery.currentData;
  const isEditable = loadedSummary?.tour.status === 'open' && hasSubmitted(loadedSummary);

  return (
    <QueryScreen
      title="Tour summary"
      headerRight={isEditable && <EditChoicesButton tourId={tourId} />}
      query={summaryQuery}
      skeleton={SKELETON}
      renderError={(error) => renderNotRegistered(error, tourId)}
      renderFooter={renderFooter}
    >
      {(summary) =>
        hasSubmitted(summary) ? (
          <SummaryContent summary={summary} />
        ) : (
          <InactiveRegistration summary={summary} />
        )
      }
    </QueryScreen>
  );
}
