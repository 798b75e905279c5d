import { Badge } from '@/components';
import { REGISTRATION_STEP_COUNT } from '@/features/tours/tourPaths';
import { getRegistrationBadge } from '@/features/tours/tourStatus';
import type { RegistrationRow } from '@/lib/api/generated';

interface RegistrationStatusBadgeProps {
  registration: Pick<RegistrationRow, 'status' | 'currentStep' | 'waitlistPosition'>;
}

export function RegistrationStatusBadge({ registration }: RegistrationStatusBadgeProps) {
  const { status, currentStep, waitlistPosition } = registration;
  const badge = getRegistrationBadge(status);

  if (status === 'draft')
    return <Badge {...badge} label={`Step ${currentStep} of ${REGISTRATION_STEP_COUNT}`} />;
  if (status === 'waitlisted')
    return <Badge {...badge} label={`Waitlist no. ${waitlistPosition}`} />;
  return <Badge {...badge} />;
}
