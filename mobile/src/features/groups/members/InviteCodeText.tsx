import { Text } from '@/components';

import { formatInviteCode } from '../inviteCode';

/** A screen reader spells the code out instead of pronouncing it as two words. */
export function InviteCodeText({ code }: { code: string }) {
  return (
    <Text
      selectable
      variant="title"
      color="accent"
      className="tracking-code"
      accessibilityLabel={Array.from(code).join(' ')}
    >
      {formatInviteCode(code)}
    </Text>
  );
}
