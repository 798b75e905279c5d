import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { playSelectionHaptic, playSuccessHaptic, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import {
  useMoveFlightMutation,
  useMoveGolfersMutation,
  type GolferMoveRequest,
  type TeeSheetFlight,
  type TeeSheetPlayer,
  type TourTeeSheets,
} from '@/lib/api/generated';

import { formatTeeTime } from './sheetText';
import { useStoreSheets } from './useStoreSheets';

export interface GolferSelection {
  kind: 'golfer';
  player: TeeSheetPlayer;
  /** Null for a golfer without a flight. */
  flightId: string | null;
}

export type Selection = GolferSelection | { kind: 'flight'; flight: TeeSheetFlight };

export type SheetEditor = ReturnType<typeof useSheetEditor>;

function buildMove(golfer: GolferSelection, toFlightId: string | null): GolferMoveRequest {
  return { userId: golfer.player.userId, fromFlightId: golfer.flightId, toFlightId };
}

/** Edits one stop's sheet by two taps: the first selects, and the second says where to. */
export function useSheetEditor(tourId: string, stopId: string) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [moveGolfers, golfersState] = useMoveGolfersMutation();
  const [moveFlight, flightState] = useMoveFlightMutation();
  const storeSheets = useStoreSheets(tourId);
  const showToast = useToast();
  const selectedGolfer = selection?.kind === 'golfer' ? selection : null;
  const selectedFlight = selection?.kind === 'flight' ? selection.flight : null;

  function select(nextSelection: Selection | null) {
    playSelectionHaptic();
    setSelection(nextSelection);
  }

  function finishEdit(result: { data?: TourTeeSheets; error?: unknown }, confirmation: string) {
    setSelection(null);
    if (!result.data) return showToast(toRequestError(result.error).message, 'danger');
    storeSheets(result.data);
    playSuccessHaptic();
    showToast(confirmation, 'success');
  }

  async function saveMoves(moves: GolferMoveRequest[], confirmation: string) {
    finishEdit(await moveGolfers({ tourId, stopId, body: { moves } }), confirmation);
  }

  async function pressGolfer(player: TeeSheetPlayer, flightId: string | null) {
    const golfer: GolferSelection = { kind: 'golfer', player, flightId };
    if (selectedGolfer?.player.userId === player.userId) return select(null);
    if (!selectedGolfer || selectedGolfer.flightId === flightId) return select(golfer);
    await saveMoves(
      [buildMove(selectedGolfer, flightId), buildMove(golfer, selectedGolfer.flightId)],
      `Swapped ${selectedGolfer.player.name} and ${player.name}`,
    );
  }

  async function pressFlight(flight: TeeSheetFlight) {
    if (selectedFlight?.id === flight.id) return select(null);
    if (!selectedFlight) return select({ kind: 'flight', flight });
    const body = { flightId: selectedFlight.id, slotIndex: flight.slotIndex };
    finishEdit(
      await moveFlight({ tourId, stopId, body }),
      `Swapped the ${formatTeeTime(selectedFlight)} and ${formatTeeTime(flight)} flights`,
    );
  }

  return {
    selection,
    selectedGolfer,
    selectedFlight,
    isSaving: golfersState.isLoading || flightState.isLoading,
    clearSelection: () => setSelection(null),
    pressGolfer,
    pressFlight,
    moveToFlight: (golfer: GolferSelection, flight: TeeSheetFlight) =>
      saveMoves(
        [buildMove(golfer, flight.id)],
        `Moved ${golfer.player.name} to ${formatTeeTime(flight)}`,
      ),
    moveToNewFlight: (golfer: GolferSelection) =>
      saveMoves(
        [{ ...buildMove(golfer, randomUUID()), isNewFlight: true }],
        `Moved ${golfer.player.name} to a new flight`,
      ),
    removeFromFlight: (golfer: GolferSelection) =>
      saveMoves([buildMove(golfer, null)], `${golfer.player.name} now has no flight`),
  };
}
