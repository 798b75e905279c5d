import { screen, userEvent } from '@testing-library/react-native';

import { buildOrganiser } from '../api/fixtures/organiser';
import type { Handlers } from '../api/types';
import { advanceTime, renderApp } from './renderApp';

export function renderAsOrganiser(path: string, handlers: Handlers = {}) {
  return renderApp({ path, user: buildOrganiser(), handlers });
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = screen.getAllByRole(role, { name });
  await userEvent.press(controls[controls.length - 1]!);
  await advanceTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pickDate(fieldLabel: string, isoDate: string): Promise<void> {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await fillField('Date', isoDate);
  await pressControl('Done');
}
