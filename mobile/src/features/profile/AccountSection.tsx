import { useState } from 'react';

import { ListCard, ListRow, Section } from '@/components';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title="Account">
      <ListCard>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon="trash-outline"
          iconTone="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}
