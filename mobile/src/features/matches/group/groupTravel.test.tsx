import { screen } from '@testing-library/react-native';

import type { AssignableCar, GroupTravel } from '@/lib/api/generated';
import { buildGroup } from '@dev/api/fixtures/groups';
import {
  ayesha,
  buildGroupTravel,
  buildMemberTravel,
  closedTour,
  omar,
  openTour,
  sana,
} from '@dev/api/fixtures/matches';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const tourId = openTour.id;
const car: AssignableCar = {
  id: 'car-1',
  driver: ayesha,
  departureCity: 'Lahore',
  totalCost: 12_000,
  freeSeatCount: 2,
  shareAmount: 6000,
  nextShareAmount: 4000,
  shareAmountAfterRemoval: 12_000,
  passengers: [sana],
};
const travelWithCar = {
  cars: [car],
  members: [
    buildMemberTravel(ayesha, { carId: car.id }),
    buildMemberTravel(sana, { carId: car.id }),
    buildMemberTravel(omar),
  ],
};

function renderGroup(tab: string, travel: Partial<GroupTravel> = {}) {
  return renderApp({
    path: `/tours/${tourId}/group?tab=${tab}`,
    handlers: {
      getGroup: () => buildGroup(),
      getGroupTravel: () => buildGroupTravel(travel),
      assignGroupCar: () => undefined,
      assignGroupRoom: () => undefined,
      assignGroupFlights: () => ({ keptGolfers: [sana] }),
      createRoomShare: ({ body }) => ({
        id: 'share-1',
        requesterId: ayesha.id,
        status: 'requested',
        ...body,
      }),
    },
  });
}

describe('Cars', () => {
  test('says how a member without a car chose to travel', async () => {
    await renderGroup('cars', {
      members: [buildMemberTravel(omar, { transportMode: 'organiser' })],
    });

    expect(await screen.findByText('Organiser transport')).toBeOnTheScreen();
  });

  test('a golfer opens their own car in Match & Connect', async () => {
    await renderGroup('cars', travelWithCar);

    await pressButton('Car options');
    await pressButton(/Open in Match & Connect/);

    expect(screen).toHavePathname('/connect');
  });

  test('the leader assigns a seat after seeing the new share', async () => {
    const app = await renderGroup('cars', travelWithCar);

    await pressButton('Assign a seat to Omar Raza');
    expect(
      screen.getByRole('img', { name: /drops from PKR 6,000 to PKR 4,000/ }),
    ).toBeOnTheScreen();
    await pressButton('Assign seat');

    expect(app.api.getRequests('assignGroupCar')).toEqual([
      { tourId, body: { userId: omar.id, carId: car.id } },
    ]);
  });

  test('the leader removes a passenger after seeing the new share', async () => {
    const app = await renderGroup('cars', travelWithCar);

    await pressButton('Remove Sana Malik from the car');
    expect(
      screen.getByRole('img', { name: /rises from PKR 6,000 to PKR 12,000/ }),
    ).toBeOnTheScreen();
    await pressButton('Remove passenger');

    expect(app.api.getRequests('assignGroupCar')).toEqual([
      { tourId, body: { userId: sana.id, carId: null } },
    ]);
  });

  test.each([
    ['a member', { isLeader: false }],
    ['the leader after the deadline', { tour: closedTour }],
  ])('%s can only read', async (_, overrides) => {
    await renderGroup('cars', { ...travelWithCar, ...overrides });

    expect(await screen.findByText('Ayesha’s car')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Assign|Remove/ })).toBeNull();
  });
});

describe('Rooms', () => {
  test('lists a member who can be asked once', async () => {
    await renderGroup('rooms', { isLeader: false });

    await screen.findByRole('button', { name: 'Request to share with Omar Raza' });

    expect(screen.getAllByText('Omar Raza')).toHaveLength(1);
  });

  test('the leader can ask a member who can also be paired with someone else', async () => {
    const members = [
      buildMemberTravel(ayesha),
      buildMemberTravel(sana, { assignableRoomMateIds: [omar.id] }),
      buildMemberTravel(omar, { assignableRoomMateIds: [sana.id] }),
    ];
    await renderGroup('rooms', { members });

    expect(
      await screen.findByRole('button', { name: 'Request to share with Omar Raza' }),
    ).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Assign a room-mate to Omar Raza' })).toBeEnabled();
  });

  test('the leader pairs two members', async () => {
    const app = await renderGroup('rooms');

    await pressButton('Assign a room-mate to Sana Malik');
    await pressButton('Assign room');

    expect(app.api.getRequests('assignGroupRoom')).toEqual([
      { tourId, body: { userId: sana.id, partnerId: ayesha.id } },
    ]);
  });

  test('the leader undoes a pairing', async () => {
    const members = [
      buildMemberTravel(ayesha, { roomMate: sana }),
      buildMemberTravel(sana, { roomMate: ayesha }),
    ];
    const app = await renderGroup('rooms', { members });

    await pressButton('Room of Ayesha Khan and Sana Malik');
    await pressButton('Cancel room share');
    await pressButton('Cancel room share');

    expect(app.api.getRequests('assignGroupRoom')).toEqual([
      { tourId, body: { userId: ayesha.id, partnerId: null } },
    ]);
  });

  test('a member who cannot be assigned is asked instead', async () => {
    const app = await renderGroup('rooms');

    await pressButton('Request to share with Omar Raza');
    await pressButton('Send request');

    expect(app.api.getRequests('createRoomShare')).toEqual([
      { tourId, body: { partnerId: omar.id } },
    ]);
  });
});

describe('playing together', () => {
  test('names the members who keep another flight', async () => {
    await renderGroup('members');

    await pressButton('Play together at every stop');
    await pressButton('Play together');

    expect(screen.getByText(/^Sana Malik kept a flight with golfers outside/)).toBeOnTheScreen();
  });

  test('is shown as done when the group already shares every flight', async () => {
    await renderGroup('members', { playsTogether: true });

    expect(await screen.findByText('One flight at every stop')).toBeOnTheScreen();
    expect(screen.queryByText('Tee off as a group')).toBeNull();
  });

  test('is not offered to a member', async () => {
    await renderGroup('members', { isLeader: false });

    expect(await screen.findByText('Your group')).toBeOnTheScreen();
    expect(screen.queryByText('Tee off as a group')).toBeNull();
  });
});
