import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  FooterNote,
  getWhatsAppShareUrl,
  IconButton,
  Text,
  useOpenUrl,
  useToast,
} from '@/components';
import type { Group } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { buildInviteMessage } from '../inviteCode';
import { AddMemberSheet } from './AddMemberSheet';
import { InviteCodeText } from './InviteCodeText';
import { InviteQrSheet } from './InviteQrSheet';

function getAddMemberRestriction(group: Group, isOnline: boolean): string | null {
  if (group.members.length >= group.capacity) {
    return 'Every place is taken or held. Remove an invitation to add someone else.';
  }
  return isOnline ? null : 'You need a connection to add a number.';
}

export function InviteCard({ group }: { group: Group }) {
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const restriction = getAddMemberRestriction(group, useIsOnline());
  const [openSheet, setOpenSheet] = useState<'qr' | 'add' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function copyLink() {
    await setStringAsync(group.inviteUrl);
    showToast('Invite link copied.', 'success');
  }

  return (
    <Card highlighted>
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View>
          <Text variant="label">Invite code</Text>
          <InviteCodeText code={group.inviteCode} />
        </View>
        <View className="flex-row gap-2">
          <IconButton icon="copy-outline" label="Copy invite link" onPress={copyLink} />
          <IconButton
            icon="qr-code-outline"
            label="Show QR code"
            onPress={() => setOpenSheet('qr')}
          />
        </View>
      </View>
      <Button
        icon="logo-whatsapp"
        label="Share on WhatsApp"
        onPress={() => openUrl(getWhatsAppShareUrl(buildInviteMessage(group)))}
      />
      <Button
        variant="outline"
        icon="person-add-outline"
        label="Add from contacts by phone"
        disabled={restriction !== null}
        onPress={() => setOpenSheet('add')}
      />
      {restriction && <FooterNote text={restriction} />}
      {openSheet === 'qr' && <InviteQrSheet group={group} onClose={closeSheet} />}
      {openSheet === 'add' && <AddMemberSheet tourId={group.tour.id} onClose={closeSheet} />}
    </Card>
  );
}
