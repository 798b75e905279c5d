import { Card, IconText, Text } from '@/components';
import type { Summary } from '@/lib/api/generated';

import { listCancellationEffects } from './cancellationEffects';

export function CancellationDetails({ summary }: { summary: Summary }) {
  const { tour, registration } = summary;
  const effects = listCancellationEffects(summary);
  const place = registration.status === 'waitlisted' ? 'on the waitlist for' : 'on';
  const outlook =
    tour.status === 'open'
      ? 'You can register again until the deadline.'
      : 'Registration has closed, so you cannot register again.';

  return (
    <>
      <Text>{`You will give up your place ${place} ${tour.title}. ${outlook}`}</Text>
      {effects.length > 0 && (
        <Card>
          {effects.map((effect) => (
            <IconText key={effect.icon} color="text" {...effect} />
          ))}
        </Card>
      )}
    </>
  );
}
