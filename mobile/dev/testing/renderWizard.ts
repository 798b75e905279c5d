import { screen, userEvent, within } from '@testing-library/react-native';

import type { Registration, Summary } from '@/lib/api/generated';

import { buildDraft, FakeRegistration } from '../api/FakeRegistration';
import { buildSummary } from '../api/fixtures/tours';
import { advanceTime, renderApp } from './renderApp';

export const WIZARD_PATH = '/tours/tour-1/register';

interface RenderWizardOptions {
  /** Overrides of a complete draft at step 1. */
  registration?: Partial<Registration>;
  summary?: Partial<Summary>;
  path?: string;
}

export async function renderWizard({
  registration,
  summary,
  path = WIZARD_PATH,
}: RenderWizardOptions = {}) {
  const server = new FakeRegistration(
    buildSummary({ registration: buildDraft(registration), ...summary }),
  );
  const app = await renderApp({ path, handlers: server.handlers });
  return { app, server };
}

/** Presses a control, and lets the autosave that it starts finish. */
export async function pressControl(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Returns queries for the card of the stop at `position`, counted from 1. */
export function withinStop(position: number) {
  return within(screen.getByLabelText(new RegExp(`^Stop ${position}:`)));
}
