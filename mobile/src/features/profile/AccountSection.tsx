import { useState } from 'react';

import { ListCard, ListRow, Section } from '@/components';

import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const [openSheet, setOpenSheet] = useState<'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title="Account">
      <ListCard>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Section>
  );
}
