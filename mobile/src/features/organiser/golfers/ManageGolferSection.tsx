import { useState } from 'react';

import { ListCard, ListRow, Section, type IconName } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { OrganiserRegistration } from '@/lib/api/generated';
import { getFirstName } from '@/lib/formatting';

import { describeAccount } from '../payments/descriptions';
import {
  PairGolferSheet,
  SeatGolferSheet,
  UnpairGolferSheet,
  UnseatGolferSheet,
} from './arrangementSheets';
import { openGolferLedger, openGolferWizard } from './navigation';
import { CancelGolferSheet } from './statusSheets';

const SHEETS = {
  seat: SeatGolferSheet,
  unseat: UnseatGolferSheet,
  pair: PairGolferSheet,
  unpair: UnpairGolferSheet,
  cancel: CancelGolferSheet,
};

type SheetName = keyof typeof SHEETS;

interface ArrangementAction {
  sheetName: SheetName;
  icon: IconName;
  title: string;
}

/** Only a golfer with a place has arrangements, and a driver's car is their own to cancel. */
function listArrangementActions(registration: OrganiserRegistration): ArrangementAction[] {
  const { status, car, roomMate, user } = registration;
  if (status !== 'submitted') return [];

  const carAction: ArrangementAction = car
    ? { sheetName: 'unseat', icon: 'car', title: 'Take out of the car' }
    : { sheetName: 'seat', icon: 'car', title: 'Seat in a car' };
  const roomAction: ArrangementAction = roomMate
    ? { sheetName: 'unpair', icon: 'bed', title: 'End the room share' }
    : { sheetName: 'pair', icon: 'bed', title: 'Pair with a room-mate' };
  return car?.driver.id === user.id ? [roomAction] : [carAction, roomAction];
}

export function ManageGolferSection({ registration }: { registration: OrganiserRegistration }) {
  const { tour, user, status, invoice } = registration;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const isChangeable = isTourActive(tour) && status !== 'cancelled';

  return (
    <Section title={`Act for ${getFirstName(user.name)}`}>
      <ListCard>
        <ListRow
          icon="wallet"
          title="Payments and refunds"
          subtitle={describeAccount({ ...invoice, name: user.name })}
          onPress={() => openGolferLedger(registration)}
        />
        {isChangeable && status !== 'draft' && (
          <ListRow
            icon="create"
            title="Change choices"
            onPress={() => openGolferWizard(registration)}
          />
        )}
        {isChangeable &&
          listArrangementActions(registration).map((action) => (
            <ListRow
              key={action.sheetName}
              icon={action.icon}
              title={action.title}
              onPress={() => setSheetName(action.sheetName)}
            />
          ))}
        {isChangeable && (
          <ListRow
            icon="close"
            iconTone="danger"
            title="Cancel registration"
            titleColor="danger"
            onPress={() => setSheetName('cancel')}
          />
        )}
      </ListCard>
      {OpenSheet && <OpenSheet registration={registration} onClose={() => setSheetName(null)} />}
    </Section>
  );
}
