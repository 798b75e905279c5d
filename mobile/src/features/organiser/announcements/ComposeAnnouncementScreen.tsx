import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, FooterNote, IconText, ScreenHeading, TextField } from '@/components';
import { countCodePoints, formatCount } from '@/lib/formatting';
import { QueryScreen } from '@/lib/query/QueryScreen';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { MAX_NOTE_LENGTH } from '../editor/tourFormSchema';
import { useListOrganiserAnnouncementPagesInfiniteQuery } from './announcementPages';
import { SendAnnouncementSheet } from './SendAnnouncementSheet';
import { useAnnouncementDraft } from './useAnnouncementDraft';

export function ComposeAnnouncementScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const query = useListOrganiserAnnouncementPagesInfiniteQuery({ tourId });
  const { draft, setText } = useAnnouncementDraft(tourId);
  const text = draft?.text ?? '';
  const firstPage = query.currentData?.pages[0];
  const recipientCount = firstPage?.recipientCount ?? 0;

  return (
    <QueryScreen
      query={query}
      title={firstPage?.tour.title}
      heading={<ScreenHeading title="New announcement" />}
      renderFooter={() => (
        <SendFooter tourId={tourId} text={text} recipientCount={recipientCount} />
      )}
    >
      {() => (
        <>
          <IconText
            icon="people-outline"
            color="accent"
            text={describeRecipients(recipientCount)}
          />
          <TextField
            autoFocus
            multiline
            label="Message"
            placeholder="The coach now leaves at 6:30 am."
            hint="Kept on this phone until you send it."
            characterLimit={MAX_NOTE_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </>
      )}
    </QueryScreen>
  );
}

function describeRecipients(recipientCount: number): string {
  if (recipientCount === 0) return 'Nobody has registered yet. Those who do will see it.';
  return `To ${formatCount(recipientCount, 'golfer')}, registered or on the waitlist`;
}

interface SendFooterProps {
  tourId: string;
  text: string;
  recipientCount: number;
}

function SendFooter({ tourId, text, recipientCount }: SendFooterProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSendable = text.trim() !== '' && countCodePoints(text) <= MAX_NOTE_LENGTH;

  return (
    <>
      <Button
        label="Review and send"
        disabled={!isSendable || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isOnline && <FooterNote text="You can send it once you are back online." />}
      {isConfirming && (
        <SendAnnouncementSheet
          tourId={tourId}
          recipientCount={recipientCount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
