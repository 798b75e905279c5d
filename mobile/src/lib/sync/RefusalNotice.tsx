import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Text, useAnnouncement } from '@/components';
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

  function dismissRefusals(): void {
    dispatch(refusalsDismissed(refusals.map((refusal) => refusal.edit.id)));
  }

  // The new edit supersedes the refused one, which also removes its refusal.
  function confirmEdit(): void {
    const changes = { ...edit.changes, confirmedCancellationIds: conflictIds };
    dispatch(editQueued({ ...edit, changes }));
  }

  return (
    <View className="gap-3 rounded-card border border-danger bg-surfaceRaised p-4">
      <View className="flex-row gap-2.5">
        <Icon name="alert-circle" color="danger" size={24} />
        <View className="flex-1">
          <Text role="alert" variant="strong">
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {edit.tourTitle}
          </Text>
        </View>
      </View>
      <View className="gap-1 rounded-control bg-card px-3 py-2.5">
        {refusals.slice(0, MAX_LISTED_EDIT_COUNT).map((refusal) => (
          <Text key={refusal.edit.id} variant="secondaryStrong" numberOfLines={2}>
            {refusal.edit.description}
          </Text>
        ))}
        {unlistedCount > 0 && <Text variant="secondary">and {unlistedCount} more</Text>}
      </View>
      <Text>{reason}</Text>
      {conflictIds.length > 0 ? (
        <View className="gap-1">
          <Button compact variant="danger" label="Make the change" onPress={confirmEdit} />
          <Button compact variant="text" label="Keep it as it is" onPress={dismissRefusals} />
        </View>
      ) : (
        <Button compact variant="outline" label="OK" onPress={dismissRefusals} />
      )}
    </View>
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
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="px-gutter py-4">
          <RefusalCard oldest={oldest} refusals={similarRefusals} />
        </View>
      </ScrollView>
    </View>
  );
}
