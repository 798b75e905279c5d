import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionMenuSheet, IconButton, Text, useAnnouncement } from '@/components';
import { useThemeColors } from '@/lib/theme';

import { formatTeeTime } from './sheetText';
import type { GolferSelection, Selection, SheetEditor } from './useSheetEditor';

function GolferMenu({ golfer, editor }: { golfer: GolferSelection; editor: SheetEditor }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Other moves" onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        visible={isOpen}
        title={golfer.player.name}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'add',
            label: 'Move to a new flight',
            description: 'It takes the first free tee time',
            onPress: () => void editor.moveToNewFlight(golfer),
          },
          {
            icon: 'exit-outline',
            label: 'Take out of this flight',
            description: 'They and their flightmates are told',
            destructive: true,
            disabled: golfer.flightId === null,
            onPress: () => void editor.removeFromFlight(golfer),
          },
        ]}
      />
    </>
  );
}

export function SelectionFooter({
  selection,
  editor,
}: {
  selection: Selection;
  editor: SheetEditor;
}) {
  const colors = useThemeColors();
  const [title, hint] =
    selection.kind === 'golfer'
      ? [selection.player.name, 'Tap a golfer to swap, or an open spot.']
      : [`${formatTeeTime(selection.flight)} flight`, 'Tap another tee time to swap.'];
  useAnnouncement(`${title} selected. ${hint}`);

  return (
    <View className="min-h-control flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="strong" color="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary">{editor.isSaving ? 'Saving…' : hint}</Text>
      </View>
      {editor.isSaving ? (
        <ActivityIndicator aria-label="Saving" color={colors.accent} />
      ) : (
        <>
          {selection.kind === 'golfer' && <GolferMenu golfer={selection} editor={editor} />}
          <IconButton icon="close" label="Cancel the move" onPress={editor.clearSelection} />
        </>
      )}
    </View>
  );
}
