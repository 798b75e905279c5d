import { View } from 'react-native';

import { Avatar, Badge, Icon, Text } from '@/components';
import type { DrawChange, TeeSheetFlight, TeeSheetPlayer } from '@/lib/api/generated';
import { formatHandicap, formatList, getFirstName, joinDetails } from '@/lib/formatting';

import { SelectableRow } from './SelectableRow';
import type { SheetEditor } from './useSheetEditor';

interface PlayerRowProps {
  player: TeeSheetPlayer;
  /** Undefined for a golfer without a flight. */
  flight?: TeeSheetFlight;
  /** Undefined while the sheet is read-only. */
  editor?: SheetEditor;
  /** What a previewed draw does to this golfer. */
  change?: DrawChange;
}

export function PlayerRow({ player, flight, editor, change }: PlayerRowProps) {
  const isSelected = editor?.selectedGolfer?.player.userId === player.userId;
  const details = joinDetails(
    !flight?.holes && `${player.holes} holes`,
    player.handicap !== null && `Handicap ${formatHandicap(player.handicap)}`,
    player.isInGroup && 'In a group',
    !!flight && !player.isDrawn && 'Chose this flight',
  );
  const repeatedNames = formatList(player.repeatedFlightmateNames.map(getFirstName));
  const repeatNote = repeatedNames && `Repeat with ${repeatedNames}`;

  return (
    <SelectableRow
      label={joinDetails(player.name, details, repeatNote)}
      selected={isSelected}
      disabled={editor?.isSaving}
      onPress={editor && (() => editor.pressGolfer(player, flight?.id ?? null))}
    >
      <Avatar name={player.name} size="small" />
      <View className="flex-1 items-start">
        <Text variant="strong">{player.name}</Text>
        {!!details && <Text variant="secondary">{details}</Text>}
        {!!repeatNote && (
          <Text variant="secondary" color="info">
            {repeatNote}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="swap-vertical" color="accent" />}
      {change && (
        <Badge
          label={change.isMoved ? 'Moved' : 'New'}
          tone={change.isMoved ? 'info' : 'success'}
        />
      )}
    </SelectableRow>
  );
}
