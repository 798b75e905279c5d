import { countCodePoints } from '@/lib/formatting';

import type { ChoiceErrors, Choices } from './types';

export const STEPS = { mode: 1, travel: 2, play: 3, room: 4, review: 5 } as const;

export const MAX_INSTRUCTIONS_LENGTH = 300;

export function isOverlong(instructions: string): boolean {
  return countCodePoints(instructions) > MAX_INSTRUCTIONS_LENGTH;
}

/** Returns what is missing or invalid at `step`. The review step covers all the others. */
export function getStepErrors(step: number, choices: Choices): ChoiceErrors {
  const covers = (coveredStep: number) => step === coveredStep || step === STEPS.review;
  const errors: ChoiceErrors = {};

  if (covers(STEPS.travel) && !choices.departureCity) {
    errors.departureCity = 'Choose a departure city';
  }
  if (covers(STEPS.travel) && !choices.transportMode) {
    errors.transportMode = 'Choose a way to travel';
  }
  const overlongIndex = choices.stopChoices.findIndex((choice) => isOverlong(choice.instructions));
  if (covers(STEPS.play) && overlongIndex >= 0) {
    errors.stopChoices = `Shorten the special instructions at stop ${overlongIndex + 1} to ${MAX_INSTRUCTIONS_LENGTH} characters`;
  }
  if (covers(STEPS.room) && !choices.roomType) errors.roomType = 'Choose a single or a shared room';
  return errors;
}

export function getFirstError(errors: ChoiceErrors): string | undefined {
  return Object.values(errors)[0];
}
