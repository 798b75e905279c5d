import { router } from 'expo-router';

import { ListRow } from '@/components';
import type { RegistrationRow } from '@/lib/api/generated';
import { formatMoney, formatPhone, joinDetails } from '@/lib/formatting';

import { RegistrationStatusBadge } from './RegistrationStatusBadge';

function describeBalance({ status, balanceAmount }: RegistrationRow): string | false {
  if (balanceAmount > 0) return `${formatMoney(balanceAmount)} due`;
  if (balanceAmount < 0) return `${formatMoney(-balanceAmount)} to refund`;
  return status === 'submitted' && 'Paid';
}

export function RegistrationListRow({ tourId, row }: { tourId: string; row: RegistrationRow }) {
  return (
    <ListRow
      avatarName={row.user.name}
      title={row.user.name}
      subtitle={joinDetails(row.departureCity, describeBalance(row)) || formatPhone(row.phone)}
      trailing={
        row.status === 'submitted' ? undefined : <RegistrationStatusBadge registration={row} />
      }
      onPress={() => router.push(`/organiser/tours/${tourId}/registrations/${row.id}`)}
    />
  );
}
