import { IconText, ListCard, ListRow, ScreenHeading, Section } from '@/components';
import type { Invite } from '@/lib/api/generated';
import { formatDateRange, formatDateTime } from '@/lib/formatting';

function describePlaces({ relation, memberCount, capacity }: Invite): string {
  if (relation === 'invited') return 'One of them is held for you';
  if (relation === 'joined') return 'One of them is yours';
  return `${capacity - memberCount} still free`;
}

export function InviteDetails({ invite }: { invite: Invite }) {
  const { tour, leaderName, memberCount, capacity } = invite;

  return (
    <>
      <ScreenHeading overline="You are invited to" title={tour.title} />
      <ListCard>
        <ListRow avatarName={leaderName} title={leaderName} subtitle="Leads the group" />
        <ListRow
          icon="people-outline"
          title={`${memberCount} of ${capacity} places taken`}
          subtitle={describePlaces(invite)}
        />
        <ListRow
          icon="calendar-outline"
          title={formatDateRange(tour.startDate, tour.endDate, { withYear: true })}
          subtitle={`Register by ${formatDateTime(tour.registrationClosesAt)}`}
        />
      </ListCard>
      <Section title="How a group works">
        <IconText
          icon="golf-outline"
          text="You register yourself and choose your own holes and caddy."
        />
        <IconText icon="car-outline" text="The leader can arrange cars and rooms for everyone." />
        <IconText icon="call-outline" text="Members see each other’s mobile numbers." />
      </Section>
    </>
  );
}
