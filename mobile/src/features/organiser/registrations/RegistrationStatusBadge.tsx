import { Badge } from '@/components';
import type { RegistrationRow } from '@/lib/api/generated';
import { REGISTRATION_STATUS_LABELS } from '@/lib/formatting';

const WIZARD_STEP_COUNT = 5;

interface RegistrationStatusBadgeProps {
  registration: Pick<RegistrationRow, 'status' | 'currentStep' | 'waitlistPosition'>;
}

export function RegistrationStatusBadge({ registration }: RegistrationStatusBadgeProps) {
  const { status, currentStep, waitlistPosition } = registration;

  if (status === 'draft')
    return <Badge tone="info" label={`Step ${currentStep} of ${WIZARD_STEP_COUNT}`} />;
  if (status === 'waitlisted')
    return <Badge tone="accent" label={`Waitlist no. ${waitlistPosition}`} />;
  return (
    <Badge
      tone={status === 'submitted' ? 'success' : 'danger'}
      label={REGISTRATION_STATUS_LABELS[status]}
    />
  );
}
