import { screen, userEvent } from '@testing-library/react-native';

import type { RoomBoard, RoomShare } from '@/lib/api/generated';
import { buildUser } from '@dev/api/fixtures/accounts';
import {
  ayesha,
  buildPendingRequest,
  buildRegisteredHome,
  buildRoomBoard,
  buildRoomMateOption,
  omar,
  openTour,
  sana,
} from '@dev/api/fixtures/matches';
import type { Handlers } from '@dev/api/types';
import { pressButton } from '@dev/testing/pressButton';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const share: RoomShare = {
  id: 'share-1',
  requesterId: ayesha.id,
  partnerId: sana.id,
  status: 'requested',
};

function renderRooms(getRoomBoard: Handlers['getRoomBoard'], user = buildUser()) {
  return renderApp({
    path: '/connect?tab=rooms',
    user,
    handlers: {
      getHome: () => buildRegisteredHome({ user }),
      getRoomBoard,
      createRoomShare: () => share,
      acceptRoomShare: () => share,
      cancelRoomShare: () => share,
    },
  });
}

function renderRoomBoard(board: Partial<RoomBoard>) {
  return renderRooms(() => buildRoomBoard(board));
}

test('asks a golfer to share after showing the saving', async () => {
  const app = await renderRoomBoard({ results: [buildRoomMateOption()] });

  await pressButton('Request to share with Sana Malik');
  expect(screen.getByText('PKR 8,000 less')).toBeOnTheScreen();
  await pressButton('Send request');

  expect(app.api.getRequests('createRoomShare')).toEqual([
    { tourId: openTour.id, body: { partnerId: sana.id } },
  ]);
});

test('accepts a request to share', async () => {
  const app = await renderRoomBoard({ incoming: [buildPendingRequest({ matchType: 'rooms' })] });

  await pressButton('Accept Omar Raza');

  expect(app.api.getRequests('acceptRoomShare')).toEqual([{ requestId: 'request-omar' }]);
});

test('cancels a share after showing the single rate', async () => {
  const app = await renderRoomBoard({
    myRoom: {
      roomShareId: share.id,
      roomMate: { golfer: sana, phone: '+923335550117', isMe: false },
      cancellationEffect: { currentAmount: 10_000, newAmount: 18_000 },
    },
  });

  await pressButton('Room options');
  await pressButton('Cancel room share');
  expect(
    screen.getByRole('img', { name: /rises from PKR 10,000 to PKR 18,000/ }),
  ).toBeOnTheScreen();
  await pressButton('Cancel room share');

  expect(app.api.getRequests('cancelRoomShare')).toEqual([{ requestId: share.id }]);
});

test('tells a golfer of unspecified gender that a room-mate comes from their group', async () => {
  await renderRooms(() => buildRoomBoard(), buildUser({ gender: 'unspecified' }));

  expect(await screen.findByText(/has to come from your group/)).toBeOnTheScreen();
});

test('appends the next page without repeating a golfer', async () => {
  await renderRooms(({ offset }) =>
    offset === 0
      ? buildRoomBoard({ results: [buildRoomMateOption(sana)], nextOffset: 1 })
      : buildRoomBoard({ results: [buildRoomMateOption(sana), buildRoomMateOption(omar)] }),
  );

  await pressButton('Show more');

  expect(screen.getByText('Omar Raza')).toBeOnTheScreen();
  expect(screen.getAllByText('Sana Malik')).toHaveLength(1);
});

test('searches on the server once typing pauses', async () => {
  const app = await renderRooms(({ search }) =>
    buildRoomBoard({ results: search ? [] : [buildRoomMateOption()] }),
  );

  await pressButton('Search');
  await userEvent.type(await screen.findByLabelText('Search by name'), ' Zara ');
  await advanceTime(500);

  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  const searches = app.api.getRequests('getRoomBoard').flatMap(({ search }) => search ?? []);
  expect(searches).toEqual(['Zara']);
});
