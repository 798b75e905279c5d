import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildAnnouncement, buildAnnouncementPage } from '@dev/api/fixtures/operations';
import type { Handlers } from '@dev/api/types';
import { fillField, pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

const PATH = '/organiser/tours/tour-1/announcements';
const TEXT = 'The coach leaves at 6:30 am.';

async function composeMessage(sendAnnouncement: Handlers['sendAnnouncement'], text = TEXT) {
  const app = await renderAsOrganiser(PATH, { sendAnnouncement });
  await pressControl('New announcement');
  await fillField('Message', text);
  return app;
}

async function sendMessage(): Promise<void> {
  await pressControl('Review and send');
  await pressControl('Send now');
}

test('the history shows each message with its author', async () => {
  await renderAsOrganiser(PATH, {
    listOrganiserAnnouncements: () => buildAnnouncementPage([buildAnnouncement()]),
  });

  expect(screen.getByText('Dinner is at 8 pm.')).toBeOnTheScreen();
  expect(screen.getByText('Kamran Siddiqui')).toBeOnTheScreen();
});

test('a message is sent only after a confirmation with the recipient count', async () => {
  const app = await composeMessage(() => buildAnnouncement());

  await pressControl('Review and send');
  expect(screen.getByText('Send to 12 golfers?')).toBeOnTheScreen();
  expect(app.api.getRequests('sendAnnouncement')).toEqual([]);
  await pressControl('Send now');

  expect(app.api.getRequests('sendAnnouncement')).toMatchObject([{ body: { text: TEXT } }]);
});

test('sending clears the draft and returns to the history', async () => {
  await composeMessage(() => buildAnnouncement());

  await sendMessage();

  expect(screen).toHavePathname(PATH);
  expect(screen.getByRole('button', { name: 'New announcement' })).toBeOnTheScreen();
});

test('typed text survives a restart', async () => {
  const app = await composeMessage(() => buildAnnouncement());

  await app.restart(PATH);
  await pressControl('Continue your draft');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

test('a retry after a timeout and a restart repeats the request id', async () => {
  const app = await composeMessage(() => Promise.reject(createTimeoutError()));

  await sendMessage();
  await app.restart(`${PATH}/new`);
  await sendMessage();

  const ids = app.api.getRequests('sendAnnouncement').map(({ body }) => body.id);
  expect(ids).toEqual([expect.any(String), ids[0]]);
});

test('a correction of a message that did arrive gets a new id', async () => {
  const app = await composeMessage(() =>
    Promise.reject(createApiError(409, { code: 'announcement_exists' })),
  );

  await sendMessage();
  await pressControl('Send now');

  const ids = app.api.getRequests('sendAnnouncement').map(({ body }) => body.id);
  expect(new Set(ids).size).toBe(2);
});

test.each([
  ['blank', '  \n'],
  ['overlong', 'a'.repeat(5001)],
])('%s text cannot be sent', async (_kind, text) => {
  await composeMessage(() => buildAnnouncement(), text);

  expect(screen.getByRole('button', { name: 'Review and send' })).toBeDisabled();
});

test('a message cannot be sent while offline', async () => {
  const app = await composeMessage(() => buildAnnouncement());

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Review and send' })).toBeDisabled();
});
