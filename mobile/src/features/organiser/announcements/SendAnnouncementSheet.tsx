import { router } from 'expo-router';

import { Card, ConfirmSheet, playSuccessHaptic, Text, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useSendAnnouncementMutation } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatting';

import { useAnnouncementDraft } from './useAnnouncementDraft';

interface SendAnnouncementSheetProps {
  tourId: string;
  recipientCount: number;
  onClose: () => void;
}

export function SendAnnouncementSheet({
  tourId,
  recipientCount,
  onClose,
}: SendAnnouncementSheetProps) {
  const showToast = useToast();
  const { draft, setText, renewId } = useAnnouncementDraft(tourId);
  const [sendAnnouncement, { error, isLoading }] = useSendAnnouncementMutation();
  if (!draft) return null;

  const sendDraft = async () => {
    const result = await sendAnnouncement({ tourId, body: draft });
    if (result.error) {
      // The draft was edited after a lost response. With a new id, it can follow as a correction.
      if (toRequestError(result.error).code === 'announcement_exists') renewId();
      return;
    }
    setText('');
    playSuccessHaptic();
    showToast('Announcement sent', 'success');
    router.dismissTo(`/organiser/tours/${tourId}/announcements`);
  };

  return (
    <ConfirmSheet
      visible
      title={recipientCount > 0 ? `Send to ${formatCount(recipientCount, 'golfer')}?` : 'Send it?'}
      message="It stays on the tour summary, and cannot be changed or taken back."
      confirmLabel="Send now"
      cancelLabel="Keep editing"
      loading={isLoading}
      error={error && toRequestError(error).message}
      onConfirm={sendDraft}
      onClose={onClose}
    >
      <Card highlighted>
        <Text>{draft.text.trim()}</Text>
      </Card>
    </ConfirmSheet>
  );
}
