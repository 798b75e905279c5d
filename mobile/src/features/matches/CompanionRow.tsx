import { ContactButtons, ListRow } from '@/components';
import type { Companion } from '@/lib/api/generated';

export function CompanionRow({ companion, details }: { companion: Companion; details: string }) {
  const { golfer, phone, isMe } = companion;

  return (
    <ListRow
      title={isMe ? 'You' : golfer.name}
      subtitle={details}
      avatarName={golfer.name}
      action={!isMe && phone && <ContactButtons name={golfer.name} phone={phone} />}
    />
  );
}
