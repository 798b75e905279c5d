import { createApiError } from '@dev/api/errors';
import { buildOrganiserTour } from '@dev/api/fixtures/organiser';
import type { Handlers } from '@dev/api/types';
import {
  fillField,
  pickDate,
  pressControl,
  renderAsOrganiser,
} from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

const NO_IMPACT = {
  affectedGolferCount: 0,
  changedTotalCount: 0,
  promotedGolferCount: 0,
  scheduleChanges: [],
};

async function openEditor(handlers: Handlers = {}) {
  const app = await renderAsOrganiser('/organiser/tours/tour-1', {
    previewTourEdit: () => NO_IMPACT,
    updateTour: () => buildOrganiserTour({ version: 2 }),
    ...handlers,
  });
  await pressControl(/^Edit tour/);
  return { ...app, getSavedBody: () => app.api.getRequests('updateTour').at(-1)?.body };
}

function refuseField(field: string, message: string): Handlers {
  return {
    previewTourEdit: () =>
      Promise.reject(createApiError(400, { fieldErrors: [{ field, message }] })),
  };
}

async function renameAndSave() {
  await fillField('Tour name', 'Autumn Tour');
  await pressControl('Save changes');
}

test('an edit that affects nobody is saved at once, with its version', async () => {
  const app = await openEditor();

  await renameAndSave();

  expect(app.getSavedBody()).toMatchObject({ title: 'Autumn Tour', version: 1 });
  expect(screen).toHavePathname('/organiser/tours/tour-1');
});

test('an edit that affects golfers is saved only after a confirmation', async () => {
  const app = await openEditor({
    previewTourEdit: () => ({ ...NO_IMPACT, affectedGolferCount: 12, changedTotalCount: 1 }),
  });

  await renameAndSave();
  expect(screen.getByText('This affects 12 golfers')).toBeOnTheScreen();
  expect(app.getSavedBody()).toBeUndefined();

  await pressControl('Save and notify');
  expect(app.getSavedBody()).toMatchObject({ title: 'Autumn Tour' });
});

test('a refused field in another section is brought on screen', async () => {
  await openEditor(refuseField('sharedRoomFee', 'The shared rate is too high.'));

  await renameAndSave();

  expect(screen.getByHintText('The shared rate is too high.')).toBe(
    screen.getByLabelText('Shared rate, each'),
  );
});

test('a refused stop date is shown on its stop', async () => {
  await openEditor(refuseField('stops.1.date', 'Choose a day of the tour.'));

  await renameAndSave();

  expect(screen.getByText('Choose a day of the tour.')).toBeOnTheScreen();
});

test('moving a stop keeps its id and exchanges the days', async () => {
  const app = await openEditor();
  await pressControl('Stops', 'tab');

  await pressControl('Options for stop 2');
  await pressControl(/^Move earlier/);
  await pressControl('Save changes');

  expect(app.getSavedBody()?.stops).toMatchObject([
    { id: 'stop-2', date: '2027-03-12' },
    { id: 'stop-1', date: '2027-03-13' },
  ]);
});

test('a postponed tour keeps its length, and its stops move with one tap', async () => {
  const app = await openEditor();
  await pressControl('Dates', 'tab');

  await pickDate('First day', '2027-04-02');
  await pressControl('Move the stops');
  await pressControl('Save changes');

  expect(app.getSavedBody()).toMatchObject({
    endDate: '2027-04-03',
    stops: [{ date: '2027-04-02' }, { date: '2027-04-03' }],
  });
});

test('a first day before the deadline brings the deadline forward', async () => {
  const app = await openEditor();
  await pressControl('Dates', 'tab');

  await pickDate('First day', '2027-03-01');
  await pressControl('Save changes');

  expect(app.getSavedBody()?.registrationClosesAt).toMatch(/^2027-(02-\d\d|03-01)T/);
});

test('the editor of a completed tour warns that balances can change', async () => {
  await openEditor({ getOrganiserTour: () => buildOrganiserTour({ status: 'completed' }) });

  expect(screen.getByText(/A corrected fee changes what golfers owe/)).toBeOnTheScreen();
});

test.each([
  [1, 'stop-2'],
  [2, 'stop-1'],
])('removing stop %d leaves %s', async (stopNumber, expectedId) => {
  const app = await openEditor();
  await pressControl('Stops', 'tab');

  await pressControl(`Options for stop ${stopNumber}`);
  await pressControl('Remove stop');
  await pressControl('Remove stop');
  await pressControl('Save changes');

  expect(app.getSavedBody()?.stops).toMatchObject([{ id: expectedId }]);
});

test('a caddy category that cannot be removed can be put back', async () => {
  await openEditor(refuseField('caddyCategories', 'Golfers have chosen B class.'));
  await pressControl('Fees', 'tab');
  await pressControl('Remove category 2');
  await pressControl('Save changes');

  await pressControl('Put it back');

  expect(screen.getByLabelText('Category 2')).toHaveDisplayValue('B class');
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await fillField('Tour name', 'Autumn Tour');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when another organiser saved first', () => {
  async function saveOutdatedEdit(remoteChanges: { title?: string; description?: string }) {
    const app = await openEditor();
    const conflict = createApiError(409, { code: 'tour_outdated' });
    app.api.setHandlers({
      getOrganiserTour: () => buildOrganiserTour({ ...remoteChanges, version: 2 }),
      previewTourEdit: ({ body }) => (body.version === 2 ? NO_IMPACT : Promise.reject(conflict)),
    });
    await renameAndSave();
    return app;
  }

  test('combining saves both sets of changes', async () => {
    const app = await saveOutdatedEdit({ description: 'Their text' });

    await pressControl('Combine with my changes');
    await pressControl('Save changes');

    expect(app.getSavedBody()).toMatchObject({
      title: 'Autumn Tour',
      description: 'Their text',
      version: 2,
    });
  });

  test('a field that both changed is named', async () => {
    await saveOutdatedEdit({ title: 'Their Tour' });

    expect(screen.getByText('You both changed the name. Combining keeps yours.')).toBeOnTheScreen();
  });

  test('discarding shows their version', async () => {
    await saveOutdatedEdit({ title: 'Their Tour' });

    await pressControl('Discard my changes');

    expect(screen.getByLabelText('Tour name')).toHaveDisplayValue('Their Tour');
  });
});
