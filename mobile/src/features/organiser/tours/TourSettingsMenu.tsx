import { router } from 'expo-router';
import { useState } from 'react';

import { ListCard, ListRow, Section } from '@/components';
import type { OrganiserTour, TourStatus } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { DuplicateTourSheet } from './DuplicateTourSheet';
import type { StatusActionName } from './statusActions';

const ACTION_ROWS = {
  close: { title: 'Close registration', icon: 'lock-closed' },
  reopen: { title: 'Reopen registration', icon: 'lock-open' },
  cancel: { title: 'Cancel tour', icon: 'close-circle', titleColor: 'danger', iconTone: 'danger' },
  delete: { title: 'Delete draft', icon: 'trash', titleColor: 'danger', iconTone: 'danger' },
} as const;

const ACTIONS_BY_STATUS: Record<TourStatus, (keyof typeof ACTION_ROWS)[]> = {
  draft: ['delete'],
  open: ['close', 'cancel'],
  closed: ['reopen', 'cancel'],
  completed: [],
  cancelled: [],
};

interface TourSettingsMenuProps {
  tour: OrganiserTour;
  onSelectAction: (actionName: StatusActionName) => void;
}

export function TourSettingsMenu({ tour, onSelectAction }: TourSettingsMenuProps) {
  const isOnline = useIsOnline();
  const [isDuplicating, setIsDuplicating] = useState(false);
  const onlineOnlyProps = {
    disabled: !isOnline,
    subtitle: isOnline ? undefined : 'Needs a connection',
  };

  return (
    <Section title="Tour settings">
      <ListCard>
        <ListRow
          icon="eye"
          title="Preview as a golfer"
          onPress={() => router.push(`/organiser/tours/${tour.id}/preview`)}
        />
        <ListRow
          icon="copy"
          title="Duplicate to new dates"
          onPress={() => setIsDuplicating(true)}
          {...onlineOnlyProps}
        />
        {ACTIONS_BY_STATUS[tour.status].map((actionName) => (
          <ListRow
            key={actionName}
            trailing={null}
            onPress={() => onSelectAction(actionName)}
            {...ACTION_ROWS[actionName]}
            {...onlineOnlyProps}
          />
        ))}
      </ListCard>
      {isDuplicating && (
        <DuplicateTourSheet tourId={tour.id} onClose={() => setIsDuplicating(false)} />
      )}
    </Section>
  );
}
