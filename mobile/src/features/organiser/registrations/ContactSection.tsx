import { ContactButtons, ListCard, ListRow } from '@/components';
import type { User } from '@/lib/api/generated';
import { formatPhone, joinDetails } from '@/lib/formatting';

export function ContactSection({ user }: { user: User }) {
  const { name, phone, email, emergencyContactName, emergencyContactPhone } = user;
  if (!phone) return null;

  return (
    <ListCard>
      <ListRow
        title={formatPhone(phone)}
        subtitle={email || 'Mobile'}
        action={<ContactButtons name={name} phone={phone} />}
      />
      {!!(emergencyContactName || emergencyContactPhone) && (
        <ListRow
          title={emergencyContactPhone ? formatPhone(emergencyContactPhone) : emergencyContactName}
          subtitle={joinDetails('Emergency contact', emergencyContactPhone && emergencyContactName)}
          action={
            !!emergencyContactPhone && (
              <ContactButtons
                name={emergencyContactName || 'the emergency contact'}
                phone={emergencyContactPhone}
              />
            )
          }
        />
      )}
    </ListCard>
  );
}
