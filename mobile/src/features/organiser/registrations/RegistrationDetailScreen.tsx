import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Avatar, ScreenHeading, Section, Text } from '@/components';
import { BalanceCard } from '@/features/invoice/BalanceCard';
import { InvoiceCard } from '@/features/invoice/InvoiceCard';
import { PaymentHistory } from '@/features/invoice/PaymentSections';
import {
  useGetOrganiserRegistrationQuery,
  type Invoice,
  type OrganiserRegistration,
} from '@/lib/api/generated';
import { formatDateTime, formatHandicap, GENDER_LABELS, joinDetails } from '@/lib/formatting';
import { QueryScreen } from '@/lib/query/QueryScreen';

import { GolferFooter } from '../golfers/GolferFooter';
import { ManageGolferSection } from '../golfers/ManageGolferSection';
import { ContactSection } from './ContactSection';
import { RegistrationStatusBadge } from './RegistrationStatusBadge';
import { RoundsSection } from './RoundsSection';
import { TravelSection } from './TravelSection';

export function RegistrationDetailScreen() {
  const { registrationId } = useLocalSearchParams<{ registrationId: string }>();
  const registrationQuery = useGetOrganiserRegistrationQuery({ registrationId });

  return (
    <QueryScreen
      title={registrationQuery.currentData?.tour.title ?? 'Registration'}
      query={registrationQuery}
      renderFooter={(registration) => <GolferFooter registration={registration} />}
    >
      {(registration) => (
        <>
          <GolferHeading registration={registration} />
          <ContactSection user={registration.user} />
          {registration.status !== 'cancelled' && <TravelSection registration={registration} />}
          <ManageGolferSection registration={registration} />
          {registration.status !== 'cancelled' && <RoundsSection registration={registration} />}
          <InvoiceSections invoice={registration.invoice} />
        </>
      )}
    </QueryScreen>
  );
}

function GolferHeading({ registration }: { registration: OrganiserRegistration }) {
  const { user, submittedAt } = registration;

  return (
    <View className="gap-2">
      <ScreenHeading
        title={user.name}
        subtitle={joinDetails(
          user.clubName || 'No club',
          user.handicap !== null && `Handicap ${formatHandicap(user.handicap)}`,
          user.gender !== 'unspecified' && GENDER_LABELS[user.gender],
        )}
        trailing={<Avatar name={user.name} />}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <View>
          <RegistrationStatusBadge registration={registration} />
        </View>
        {submittedAt && <Text variant="secondary">Submitted {formatDateTime(submittedAt)}</Text>}
      </View>
    </View>
  );
}

function InvoiceSections({ invoice }: { invoice: Invoice }) {
  const hasLines = invoice.lines.length > 0;
  const hasPayments = invoice.payments.length > 0;
  if (!hasLines && !hasPayments) return null;

  return (
    <>
      <Section title="Invoice">
        {hasLines && <InvoiceCard invoice={invoice} />}
        {(invoice.isPayable || hasPayments) && <BalanceCard invoice={invoice} />}
      </Section>
      {hasPayments && <PaymentHistory payments={invoice.payments} />}
    </>
  );
}
