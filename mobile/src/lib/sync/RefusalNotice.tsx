import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, Text, useAnnouncement } from '@/components';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { editQueued, refusalsDismissed } from './queueSlice';
import { selectRefusals } from './selectors';
import type { Refusal } from './storedQueue';

const MAX_LISTED_EDIT_COUNT = 3;

interface RefusalCardProps {
  oldest: Refusal;
  /** Every refusal with the tour and reason of `oldest`. */
  refusals: Refusal[];
}

function getTitle({ oldest, refusals }: RefusalCardProps): string {
  if (oldest.conflictIds.length > 0) return 'Confirm this change';
  return refusals.length === 1
    ? 'A change was not saved'
    : `${refusals.length} changes were not saved`;
}

function RefusalCard({ oldest, refusals }: RefusalCardProps) {
  const dispatch = useAppDispatch();
  const { edit, reason, conflictIds } = oldest;
  const title = getTitle({ oldest, refusals });
  const unlistedCount = refusals.length - MAX_LISTED_EDIT_COUNT;
  useAnnouncement(`${title}. ${reason}`);
  useEffect(() => Keyboard.dismiss(), []);

  function dismissRefusals(): void {
    dispatch(refusalsDismissed(refusals.map((refusal) => refusal.edit.id)));
  }

  // The new edit supersedes the refused one, which also removes its refusal.
  function confirmEdit(): void {
    const changes = { ...edit.changes, confirmedCancellationIds: conflictIds };
    dispatch(editQueued({ ...edit, changes }));
  }

  return (
    <EmptyState icon="alert-circle-outline" iconTone="danger" title={title} message={reason}>
      <View className="gap-1 rounded-control bg-surfaceRaised p-3">
        <Text variant="caption" numberOfLines={1}>
          {edit.tourTitle}
        </Text>
        {refusals.slice(0, MAX_LISTED_EDIT_COUNT).map((refusal) => (
          <Text key={refusal.edit.id} variant="secondaryStrong" numberOfLines={3}>
            {refusal.edit.description}
          </Text>
        ))}
        {unlistedCount > 0 && <Text variant="secondary">and {unlistedCount} more</Text>}
      </View>
      {conflictIds.length > 0 ? (
        <View className="gap-1">
          <Button variant="danger" label="Make the change" onPress={confirmEdit} />
          <Button compact variant="text" label="Keep it as it is" onPress={dismissRefusals} />
        </View>
      ) : (
        <Button label="OK" onPress={dismissRefusals} />
      )}
    </EmptyState>
  );
}

/**
 * Shows refused edits over any screen until they are dismissed. It is not a sheet, because iOS
 * cannot present one while the screen's own sheet is open.
 */
export function RefusalNotice() {
  const insets = useSafeAreaInsets();
  const refusals = useAppSelector(selectRefusals);
  const [oldest] = refusals;
  if (!oldest) return null;

  const similarRefusals = refusals.filter(
    ({ edit, reason }) => edit.tourId === oldest.edit.tourId && reason === oldest.reason,
  );

  return (
    <View
      aria-modal
      role="dialog"
      aria-label="Unsaved changes"
      className="absolute inset-0 bg-scrim/70"
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <View className="grow justify-center px-gutter py-4">
          <RefusalCard oldest={oldest} refusals={similarRefusals} />
        </View>
      </ScrollView>
    </View>
  );
}
