import { ActionMenuSheet, getWhatsAppChatUrl, useOpenUrl, type MenuAction } from '@/components';
import type { Group, GroupMember } from '@/lib/api/generated';
import { formatPhone } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { buildInviteMessage } from '../inviteCode';
import { canManageGroup, getMemberName } from '../membership';

interface MemberMenuSheetProps {
  group: Group;
  member: GroupMember;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberMenuSheet({ group, member, onRemove, onClose }: MemberMenuSheetProps) {
  const user = useCurrentUser();
  const openUrl = useOpenUrl();
  const canManage = canManageGroup(group, user.id);
  const chatUrl = getWhatsAppChatUrl(member.phone);

  const actions: MenuAction[] = [
    canManage && member.status === 'invited'
      ? {
          label: 'Send the invite on WhatsApp',
          icon: 'logo-whatsapp',
          onPress: () =>
            openUrl(`${chatUrl}?text=${encodeURIComponent(buildInviteMessage(group))}`),
        }
      : { label: 'Message on WhatsApp', icon: 'logo-whatsapp', onPress: () => openUrl(chatUrl) },
    {
      label: 'Call',
      description: formatPhone(member.phone),
      icon: 'call-outline',
      onPress: () => openUrl(`tel:${member.phone}`),
    },
  ];
  if (canManage) {
    actions.push({
      label: 'Remove from group',
      icon: 'person-remove-outline',
      destructive: true,
      onPress: onRemove,
    });
  }

  return (
    <ActionMenuSheet visible title={getMemberName(member)} actions={actions} onClose={onClose} />
  );
}
