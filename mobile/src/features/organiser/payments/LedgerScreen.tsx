import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Button,
  EmptyState,
  ScreenHeading,
  SectionLabel,
  Skeleton,
  SkeletonRows,
} from '@/components';
import { getPagingProps } from '@/lib/query/getPagingProps';
import { listDistinctResults } from '@/lib/query/listDistinctResults';
import { QueryListScreen } from '@/lib/query/QueryListScreen';

import { MoneyCard } from '../dashboard/MoneyCard';
import { useDashboardView } from '../dashboard/useDashboardView';
import { AccountCard } from './AccountCard';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { useListOrganiserLedgerPagesInfiniteQuery } from './ledgerPages';
import { RecordPaymentButton } from './RecordPaymentButton';

const SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={5} />
  </Skeleton>
);

const NO_ENTRIES = (
  <EmptyState
    icon="wallet-outline"
    title="No payments yet"
    message="Record each payment as it reaches you, and the golfer sees the new balance."
  />
);

/** The entries of a tour, or with `userId` those of one golfer. */
export function LedgerScreen() {
  const { tourId, userId } = useLocalSearchParams<{ tourId: string; userId?: string }>();
  const query = useListOrganiserLedgerPagesInfiniteQuery({ tourId, userId });
  const isTourLedger = userId === undefined;
  const dashboardView = useDashboardView(tourId, { skip: !isTourLedger });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pages = query.currentData?.pages ?? [];
  const account = pages[0]?.account;
  const payments = listDistinctResults(pages);
  const selectedPayment = payments.find(({ id }) => id === selectedId);

  function renderFooter() {
    if (pages.length === 0) return null;
    if (userId && account) {
      return <RecordPaymentButton tourId={tourId} userId={userId} account={account} />;
    }
    return (
      <Button
        label="See who has to pay"
        onPress={() => router.push(`/organiser/tours/${tourId}/registrations?filter=unpaid`)}
      />
    );
  }

  return (
    <>
      <QueryListScreen
        joined
        query={dashboardView.joinRefetch(query)}
        title={pages[0]?.tour.title}
        skeleton={SKELETON}
        listHeader={
          <>
            <ScreenHeading title="Payments" subtitle={account?.name} />
            {account && <AccountCard account={account} />}
            {dashboardView.data && <MoneyCard dashboard={dashboardView.data} />}
            {payments.length > 0 && <SectionLabel title="Entries · PKR" />}
          </>
        }
        emptyState={NO_ENTRIES}
        footer={renderFooter()}
        getItems={() => payments}
        getItemKey={(payment) => payment.id}
        renderItem={(payment) => (
          <EntryRow
            payment={payment}
            showsGolfer={isTourLedger}
            onPress={() => setSelectedId(payment.id)}
          />
        )}
        {...getPagingProps(query)}
      />
      {selectedPayment && (
        <EntrySheet
          tourId={tourId}
          payment={selectedPayment}
          linksToGolfer={isTourLedger}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
