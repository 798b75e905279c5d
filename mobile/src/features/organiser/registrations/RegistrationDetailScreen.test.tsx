import { buildUser } from '@dev/api/fixtures/accounts';
import { buildOrganiserRegistration } from '@dev/api/fixtures/organiser';
import { renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

import type { OrganiserRegistration } from '@/lib/api/generated';

const AYESHA = buildUser();
const SANA = buildUser({ id: 'user-sana', name: 'Sana Malik' });
const MEMBERS = [SANA, AYESHA];

function openRegistration(overrides: Partial<OrganiserRegistration> = {}) {
  return renderAsOrganiser('/organiser/tours/tour-1/registrations/registration-1', {
    getOrganiserRegistration: () => buildOrganiserRegistration(overrides),
  });
}

test('the golfer and the emergency contact can be called and messaged', async () => {
  const emergencyContact = {
    emergencyContactName: 'Bilal',
    emergencyContactPhone: '+923215550188',
  };
  await openRegistration({ user: buildUser(emergencyContact) });

  expect(screen.getByRole('button', { name: 'Message Ayesha Khan on WhatsApp' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call Bilal' })).toBeOnTheScreen();
});

test('a deleted account has no contact buttons', async () => {
  await openRegistration({ user: buildUser({ phone: '' }) });

  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('a round shows its choices and special instructions', async () => {
  const stopChoices = buildOrganiserRegistration()
    .stopChoices.slice(0, 1)
    .map((choice) => ({
      ...choice,
      equipment: 'cart' as const,
      instructions: 'Left-handed clubs',
    }));
  await openRegistration({ stopChoices });

  expect(screen.getByText('18 holes · A class caddy · cart')).toBeOnTheScreen();
  expect(screen.getByText('Left-handed clubs')).toBeOnTheScreen();
});

test.each<[string, Partial<OrganiserRegistration>]>([
  [
    'From Lahore · Rides with Sana Malik',
    { car: { id: 'car', driver: SANA, passengers: [AYESHA] } },
  ],
  ['From Lahore · Drives Sana Malik', { car: { id: 'car', driver: AYESHA, passengers: [SANA] } }],
  ['From Lahore · No seat yet', { transportMode: 'needSeat' }],
  ['With Sana Malik', { roomType: 'shared', roomMate: SANA }],
  ['No room-mate yet', { roomType: 'shared' }],
  ['In Sana Malik’s group', { group: { id: 'group', leader: SANA, members: [SANA, AYESHA] } }],
  [
    '7:40 am · With Sana Malik',
    { flights: [{ stopId: 'stop-1', teeTime: '07:40:00', members: MEMBERS }] },
  ],
])('shows the arrangement "%s"', async (expectedText, overrides) => {
  await openRegistration(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the estimated total of the server', async () => {
  await openRegistration();

  expect(screen.getByText('Estimated total')).toBeOnTheScreen();
  expect(screen.getAllByText('PKR 37,000')).not.toHaveLength(0);
});
