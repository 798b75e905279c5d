import { FakeRegistration } from '@dev/api/FakeRegistration';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildHome, buildRegistrationState, buildTourCard } from '@dev/api/fixtures/tours';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { editQueued } from './queueSlice';

/** Opens Home with a draft at step 1, whose card the server never updates. */
async function renderHomeWithDraft() {
  const registration = buildRegistrationState({ status: 'draft', currentStep: 1 });
  const getHome = () => buildHome({ tours: [buildTourCard({ registration })] });
  const app = await renderApp({ handlers: { ...new FakeRegistration().handlers, getHome } });
  await screen.findByText('Step 1 of 5');
  return app;
}

async function queueStepThree({ store }: Awaited<ReturnType<typeof renderApp>>) {
  const edit = { userId: buildUser().id, tourId: 'tour-1', tourTitle: '', description: '' };
  await act(async () => store.dispatch(editQueued({ ...edit, changes: { currentStep: 3 } })));
  await advanceTime(100);
}

test("Home shows a draft's step while its edit waits offline", async () => {
  const app = await renderHomeWithDraft();
  await app.setOnline(false);

  await queueStepThree(app);

  expect(screen.getByText('Step 3 of 5')).toBeOnTheScreen();
});

test("Home keeps a draft's step after its edit has left the queue", async () => {
  const app = await renderHomeWithDraft();

  await queueStepThree(app);

  expect(app.store.getState().queue.edits).toEqual([]);
  expect(screen.getByText('Step 3 of 5')).toBeOnTheScreen();
});
