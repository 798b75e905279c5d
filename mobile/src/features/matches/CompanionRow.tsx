import { useWindowDimensions } from 'react-native';

import { ContactButtons, ListRow } from '@/components';
import type { Companion } from '@/lib/api/generated';

/** Below this width, the avatar and both contact buttons leave too little room for a name. */
const MIN_WIDTH_WITH_AVATAR = 360;

export function CompanionRow({ companion, details }: { companion: Companion; details: string }) {
  const { golfer, phone, isMe } = companion;
  const { width, fontScale } = useWindowDimensions();

  return (
    <ListRow
      title={isMe ? 'You' : golfer.name}
      subtitle={details}
      avatarName={width / fontScale >= MIN_WIDTH_WITH_AVATAR ? golfer.name : undefined}
      action={!isMe && phone && <ContactButtons name={golfer.name} phone={phone} />}
    />
  );
}
