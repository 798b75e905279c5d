import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the button named `name`, and lets the requests that it starts finish. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
