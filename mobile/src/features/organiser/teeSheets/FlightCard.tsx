import { View } from 'react-native';

import { Badge, Button, Card, Divider, Icon, Text } from '@/components';
import type { DrawChange, TeeSheetFlight } from '@/lib/api/generated';
import { formatCount, joinDetails } from '@/lib/formatting';

import { PlayerRow } from './PlayerRow';
import { SelectableRow } from './SelectableRow';
import { formatFlightHoles, formatTeeTime } from './sheetText';
import type { SheetEditor } from './useSheetEditor';

interface FlightProps {
  flight: TeeSheetFlight;
  /** Undefined while the sheet is read-only. */
  editor?: SheetEditor;
}

function FlightHeading({ flight, editor }: FlightProps) {
  const holes = formatFlightHoles(flight);
  const holesTone = flight.holes === 9 ? 'info' : 'neutral';

  return (
    <SelectableRow
      label={joinDetails(`${formatTeeTime(flight)} flight`, holes)}
      selected={editor?.selectedFlight?.id === flight.id}
      disabled={editor?.isSaving}
      onPress={editor && (() => editor.pressFlight(flight))}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" color={flight.teeTime === null ? 'danger' : 'accent'}>
          {formatTeeTime(flight)}
        </Text>
        <Badge label={holes} tone={flight.holes === null ? 'danger' : holesTone} />
      </View>
    </SelectableRow>
  );
}

function OpenSpots({ flight, editor }: FlightProps) {
  const golfer = editor?.selectedGolfer;
  const label = formatCount(flight.openSpotCount, 'open spot');

  if (golfer && golfer.flightId !== flight.id) {
    return (
      <Button
        compact
        variant="outline"
        icon="enter-outline"
        label="Move here"
        accessibilityLabel={`Move here, to ${formatTeeTime(flight)}`}
        disabled={editor.isSaving}
        onPress={() => editor.moveToFlight(golfer, flight)}
      />
    );
  }
  return (
    <SelectableRow label={label}>
      <View className="h-9 w-9 items-center justify-center rounded-full border border-dashed border-borderStrong">
        <Icon name="add" size={14} color="textMuted" />
      </View>
      <Text variant="secondary" className="flex-1">
        {label}
      </Text>
    </SelectableRow>
  );
}

export function FlightCard({
  flight,
  editor,
  changes,
}: FlightProps & { changes?: readonly DrawChange[] }) {
  return (
    <Card flush className="gap-1 p-2">
      <FlightHeading flight={flight} editor={editor} />
      <View className="px-2">
        <Divider />
      </View>
      {flight.players.map((player) => (
        <PlayerRow
          key={player.userId}
          player={player}
          flight={flight}
          editor={editor}
          change={changes?.find((change) => change.userId === player.userId)}
        />
      ))}
      {flight.openSpotCount > 0 && <OpenSpots flight={flight} editor={editor} />}
    </Card>
  );
}
