import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Banner, Button, FooterNote } from '@/components';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { SECTION_NAMES } from './sections';
import type { TourEditor } from './useTourEditor';

export function EditorFooter({ editor }: { editor: TourEditor }) {
  const { errors, isDirty } = useFormState({ control: editor.form.control });
  const isOnline = useIsOnline();

  return (
    <>
      {isOnline && !!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      {!isOnline && (
        <FooterNote text="You are offline. Keep editing, and save when you reconnect." />
      )}
      {editor.isDraft ? (
        <DraftButtons editor={editor} isOnline={isOnline} />
      ) : (
        <Button
          label="Save changes"
          disabled={!isOnline || !isDirty}
          onPress={editor.requestSave}
        />
      )}
    </>
  );
}

function DraftButtons({ editor, isOnline }: { editor: TourEditor; isOnline: boolean }) {
  const nextSection = SECTION_NAMES[SECTION_NAMES.indexOf(editor.section) + 1];

  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        label="Save draft"
        variant="outline"
        disabled={!isOnline}
        onPress={editor.requestSave}
      />
      {nextSection ? (
        <Button className="flex-1" label="Next" onPress={() => editor.advanceTo(nextSection)} />
      ) : (
        <Button
          className="flex-1"
          label="Publish"
          disabled={!isOnline}
          onPress={editor.requestPublication}
        />
      )}
    </View>
  );
}
