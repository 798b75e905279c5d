import { router } from 'expo-router';

import type { OrganiserRegistration } from '@/lib/api/generated';

export function openGolferWizard({ tour, user }: OrganiserRegistration): void {
  router.push(`/organiser/tours/${tour.id}/golfers/${user.id}/edit`);
}

export function openGolferLedger({ tour, user }: OrganiserRegistration): void {
  router.push(`/organiser/tours/${tour.id}/payments?userId=${user.id}`);
}
