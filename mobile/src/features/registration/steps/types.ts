import type { Registration, Summary, Tour } from '@/lib/api/generated';
import type { RegistrationChanges } from '@/lib/sync/changes';

export type Choices = Pick<
  Registration,
  'departureCity' | 'transportMode' | 'roomType' | 'stopChoices'
>;

export type ChoiceErrors = Partial<Record<keyof Choices, string>>;

export interface StepProps {
  tour: Tour;
  choices: Choices;
  /** Receives only the fields that changed. Keep its identity stable, or every stop re-renders. */
  onChange: (changes: RegistrationChanges) => void;
  errors?: ChoiceErrors;
  disabled?: boolean;
  /** The accepted car and room, which replace the notes about Match & Connect. */
  arrangements?: Pick<Summary, 'car' | 'room'>;
  /** Words the step for an organiser who acts for this golfer. */
  golferName?: string;
}
