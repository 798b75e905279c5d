import { buildUser } from '@dev/api/fixtures/accounts';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

const newUser = buildUser({
  name: '',
  gender: 'unspecified',
  isClubMember: false,
  clubName: '',
  handicap: null,
  isProfileComplete: false,
});

async function fillRequiredFields() {
  await userEvent.paste(screen.getByLabelText('Full name'), 'Sana Malik');
  await userEvent.press(screen.getByRole('radio', { name: 'Female' }));
  await userEvent.press(screen.getByRole('radio', { name: 'No' }));
}

async function pressContinue() {
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime();
}

test('a user without a profile cannot open other screens', async () => {
  await renderApp({ path: '/profile', user: newUser });

  expect(screen).toHavePathname('/profile-setup');
});

test('names every missing answer at once', async () => {
  await renderApp({ user: newUser });

  await pressContinue();

  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

test('asks for the club name only of a member', async () => {
  await renderApp({ user: newUser });
  expect(screen.queryByLabelText('Club name')).toBeNull();

  await userEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  expect(screen.getByLabelText('Club name')).toBeOnTheScreen();
});

test('saves the answers', async () => {
  const app = await renderApp({ user: newUser });
  await fillRequiredFields();
  await userEvent.paste(screen.getByLabelText('Handicap (optional)'), '+2');

  await pressContinue();

  expect(app.api.getRequests('updateMe')).toMatchObject([
    { body: { name: 'Sana Malik', gender: 'female', isClubMember: false, handicap: -2 } },
  ]);
});

test('leads to Home once saved', async () => {
  await renderApp({ user: newUser });
  await fillRequiredFields();

  await pressContinue();

  expect(screen).toHavePathname('/');
});

test('keeps the answers when saving fails', async () => {
  await renderApp({ user: newUser, isOnline: false });
  await fillRequiredFields();

  await pressContinue();

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot reach Karwan/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sana Malik');
});

test('offers a way back to sign-in', async () => {
  await renderApp({ user: newUser });

  await userEvent.press(screen.getByRole('button', { name: 'Use a different number' }));

  expect(await screen.findByRole('heading', { name: 'Your mobile number' })).toBeOnTheScreen();
});
