import { createApiError } from '@dev/api/errors';
import type { Handlers } from '@dev/api/types';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

async function openEditor(handlers: Handlers = {}) {
  await renderApp({ path: '/profile', handlers });
  await pressButton('Edit profile');
}

test('Profile shows the change after saving', async () => {
  await openEditor();
  await userEvent.paste(screen.getByLabelText('Emergency contact’s mobile'), '0321-5550188');

  await pressButton('Save');

  expect(screen).toHavePathname('/profile');
  expect(screen.getByText('+92 321 555 0188')).toBeOnTheScreen();
});

test('shows a server field error on its field', async () => {
  const fieldErrors = [{ field: 'email', message: 'Enter a valid email address.' }];
  await openEditor({ updateMe: () => Promise.reject(createApiError(400, { fieldErrors })) });

  await pressButton('Save');

  expect(screen.getByHintText('Enter a valid email address.')).toBe(screen.getByLabelText('Email'));
});

test('goes back without a question when nothing changed', async () => {
  await openEditor();

  await pressButton('Back');

  expect(screen).toHavePathname('/profile');
});

test('keeps unsaved changes when the user declines to discard them', async () => {
  await openEditor();
  await userEvent.paste(screen.getByLabelText('Full name'), 'Ayesha Malik');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ayesha Malik');
});

test('goes back when the user discards unsaved changes', async () => {
  await openEditor();
  await userEvent.paste(screen.getByLabelText('Full name'), 'Ayesha Malik');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen).toHavePathname('/profile');
});
