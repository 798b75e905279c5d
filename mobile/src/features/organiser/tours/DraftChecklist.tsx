import { router } from 'expo-router';

import { ListCard, ListRow, Section } from '@/components';
import type { OrganiserTour } from '@/lib/api/generated';
import { formatCount, formatDateTime, formatList } from '@/lib/formatting';

import { SECTION_LABELS, SECTION_NAMES, type SectionName } from '../editor/sections';

/** Summarises each section of the editor, or says what it lacks. */
function describeSections(
  tour: OrganiserTour,
): Record<SectionName, { isReady: boolean; text: string }> {
  const missingDetails = [
    !tour.description && 'a description',
    !tour.importantNotes && 'important notes',
    !tour.contactPhone && 'a contact number',
  ].filter((detail) => detail !== false);
  const isDeadlineAhead = new Date(tour.registrationClosesAt) > new Date();
  const cities = [...new Set(tour.stops.map((stop) => stop.city))];
  const pricedItems = [
    tour.caddyCategories.length > 0 && 'caddies',
    tour.singleRoomFee > 0 && 'rooms',
    tour.organiserTransportFee > 0 && 'transport',
  ].filter((item) => item !== false);

  return {
    details:
      missingDetails.length > 0
        ? { isReady: false, text: `You could add ${formatList(missingDetails)}` }
        : { isReady: true, text: 'Description, notes and contact number' },
    dates: isDeadlineAhead
      ? { isReady: true, text: `Registration closes ${formatDateTime(tour.registrationClosesAt)}` }
      : { isReady: false, text: 'The registration deadline has passed' },
    stops:
      cities.length > 0
        ? {
            isReady: true,
            text: `${formatCount(tour.stops.length, 'round')} in ${formatList(cities)}`,
          }
        : { isReady: false, text: 'Add at least one to publish' },
    fees:
      pricedItems.length > 0
        ? { isReady: true, text: `Set for ${formatList(pricedItems)}` }
        : { isReady: false, text: 'No caddy, room or transport fees' },
  };
}

export function DraftChecklist({ tour }: { tour: OrganiserTour }) {
  const sections = describeSections(tour);

  return (
    <Section title="Before you publish">
      <ListCard>
        {SECTION_NAMES.map((name) => (
          <ListRow
            key={name}
            title={SECTION_LABELS[name]}
            subtitle={sections[name].text}
            icon={sections[name].isReady ? 'checkmark' : 'pencil'}
            iconTone={sections[name].isReady ? 'success' : 'neutral'}
            onPress={() => router.push(`/organiser/tours/${tour.id}/edit?section=${name}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
