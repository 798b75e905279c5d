import { useState } from 'react';

import { Card, IconText, Section, Text } from '@/components';
import type { SummaryAnnouncement } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/formatting';

/** Shows the newest of `announcements`, and the rest on request. */
export function AnnouncementsSection({ announcements }: { announcements: SummaryAnnouncement[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (announcements.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? 'Show latest' : `See all ${announcements.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const shownAnnouncements = isExpanded ? announcements : announcements.slice(0, 1);

  return (
    <Section title="Announcements" action={announcements.length > 1 ? toggleAction : undefined}>
      {shownAnnouncements.map(({ id, text, createdAt }, index) => (
        <Card key={id} highlighted={index === 0}>
          <Text selectable>{text}</Text>
          <IconText icon="megaphone-outline" text={formatDateTime(createdAt)} />
        </Card>
      ))}
    </Section>
  );
}
