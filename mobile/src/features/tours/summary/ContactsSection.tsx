import { ContactButtons, ListCard, ListRow, Section } from '@/components';
import type { Summary } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';

import { hasStatusNotice, OrganiserContactRow } from '../TourStatusNotice';
import { listContacts } from './companions';

export function ContactsSection({ summary }: { summary: Summary }) {
  const { tour } = summary;
  const contacts = listContacts(summary);
  // The status notice at the top of the screen already has the organiser's number.
  const hasOrganiserRow = tour.contactPhone !== '' && !hasStatusNotice(tour);
  if (contacts.length === 0 && !hasOrganiserRow) return null;

  return (
    <Section title="Contacts">
      <ListCard>
        {contacts.map(({ id, name, phone, roles }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails(...roles)}
            action={<ContactButtons name={name} phone={phone} />}
          />
        ))}
        {hasOrganiserRow && <OrganiserContactRow phone={tour.contactPhone} />}
      </ListCard>
    </Section>
  );
}
