import { router } from 'expo-router';

import { ListCard, ListRow, Section } from '@/components';
import type { User } from '@/lib/api/generated';
import { formatPhone, joinDetails } from '@/lib/formatting';

function openEditor(): void {
  router.push('/edit-profile');
}

export function ContactSection({ user }: { user: User }) {
  const emergencyContact = joinDetails(
    user.emergencyContactName,
    formatPhone(user.emergencyContactPhone),
  );

  return (
    <Section title="Seen only by organisers">
      <ListCard>
        <ListRow
          icon="mail-outline"
          title="Email"
          subtitle={user.email || 'Not added'}
          onPress={openEditor}
        />
        <ListRow
          icon="medkit-outline"
          title="Emergency contact"
          subtitle={emergencyContact || 'Not added'}
          onPress={openEditor}
        />
      </ListCard>
    </Section>
  );
}
