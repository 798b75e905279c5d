import { router } from 'expo-router';

import { Section } from '@/components';
import type { Dashboard, OrganiserTour } from '@/lib/api/generated';

import { CourseOrderSection } from './CourseOrderSection';
import { MoneyCard } from './MoneyCard';

interface DashboardFiguresProps {
  tour: OrganiserTour;
  dashboard: Dashboard;
}

export function DashboardFigures({ tour, dashboard }: DashboardFiguresProps) {
  const hasGolfers = dashboard.counts.submitted > 0;
  const hasAmounts = dashboard.paidAmount > 0 || dashboard.unpaidAmount > 0;
  const openLedger = () => router.push(`/organiser/tours/${tour.id}/payments`);

  return (
    <>
      {hasGolfers && tour.status !== 'cancelled' && (
        <CourseOrderSection tourId={tour.id} orders={dashboard.courseOrders} />
      )}
      {hasAmounts && (
        <Section title="Money" action={{ label: 'All entries', onPress: openLedger }}>
          <MoneyCard dashboard={dashboard} />
        </Section>
      )}
    </>
  );
}
