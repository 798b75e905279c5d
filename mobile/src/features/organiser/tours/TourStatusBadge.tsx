import { Badge, type Tone } from '@/components';
import type { TourStatus } from '@/lib/api/generated';
import { TOUR_STATUS_LABELS } from '@/lib/formatting';

const TONES: Record<TourStatus, Tone> = {
  draft: 'info',
  open: 'success',
  closed: 'accent',
  completed: 'neutral',
  cancelled: 'danger',
};

export function TourStatusBadge({ status }: { status: TourStatus }) {
  return <Badge label={TOUR_STATUS_LABELS[status]} tone={TONES[status]} />;
}
