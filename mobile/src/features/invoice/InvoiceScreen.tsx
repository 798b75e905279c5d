import { useLocalSearchParams } from 'expo-router';

import {
  Banner,
  ScreenHeading,
  Section,
  Skeleton,
  SkeletonCard,
  SkeletonHeading,
} from '@/components';
import { renderNotRegistered } from '@/features/tours/NotRegisteredState';
import { useGetInvoiceQuery, type Invoice } from '@/lib/api/generated';
import { QueryScreen } from '@/lib/query/QueryScreen';

import { BalanceCard } from './BalanceCard';
import { InvoiceCard } from './InvoiceCard';
import { CarpoolShareCard, PaymentHistory, PaymentInstructions } from './PaymentSections';

const SKELETON = (
  <Skeleton>
    <SkeletonHeading />
    <SkeletonCard />
    <SkeletonCard />
  </Skeleton>
);

function InvoiceContent({ invoice }: { invoice: Invoice }) {
  const isCancelled = invoice.lines.length === 0;
  const hasPayments = invoice.payments.length > 0;

  return (
    <>
      <ScreenHeading
        title={invoice.tourTitle}
        subtitle={isCancelled ? undefined : 'Estimated at today’s fees, in PKR'}
      />
      {isCancelled && <Banner message="There are no charges after a cancellation." />}
      {!isCancelled && !invoice.isPayable && (
        <Banner message="There is nothing to pay until you have a place on this tour." />
      )}
      {!isCancelled && <InvoiceCard invoice={invoice} />}
      {(invoice.isPayable || hasPayments) && (
        <Section title="Your account">
          <BalanceCard invoice={invoice} />
          {invoice.carpoolAmount > 0 && <CarpoolShareCard invoice={invoice} />}
        </Section>
      )}
      {invoice.balanceAmount > 0 && (
        <PaymentInstructions instructions={invoice.paymentInstructions} />
      )}
      {hasPayments && <PaymentHistory payments={invoice.payments} />}
    </>
  );
}

export function InvoiceScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const invoiceQuery = useGetInvoiceQuery({ tourId });

  return (
    <QueryScreen
      title="Invoice"
      query={invoiceQuery}
      skeleton={SKELETON}
      renderError={(error) => renderNotRegistered(error, tourId)}
    >
      {(invoice) => <InvoiceContent invoice={invoice} />}
    </QueryScreen>
  );
}
