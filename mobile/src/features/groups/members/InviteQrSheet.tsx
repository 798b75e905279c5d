import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Sheet, Text } from '@/components';
import type { Group } from '@/lib/api/generated';

import { InviteCodeText } from './InviteCodeText';

const QR_SIZE = 232;
const QR_QUIET_ZONE = 28;

/** The QR code is black on white in both themes, which is what cameras read best. */
export function InviteQrSheet({ group, onClose }: { group: Group; onClose: () => void }) {
  return (
    <Sheet visible title="Scan to join" onClose={onClose}>
      <View className="items-center gap-3 pb-2">
        <View
          accessible
          role="img"
          aria-label="QR code of the invite link"
          className="overflow-hidden rounded-card border border-border"
        >
          <QRCode value={group.inviteUrl} size={QR_SIZE} quietZone={QR_QUIET_ZONE} />
        </View>
        <InviteCodeText code={group.inviteCode} />
        <Text variant="secondary" className="text-center">
          Ask your friend to point their camera at this, or to type the code on Home.
        </Text>
      </View>
    </Sheet>
  );
}
