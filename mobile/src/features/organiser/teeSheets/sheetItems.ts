import type { TeeSheet, TeeSheetFlight, TeeSheetPlayer } from '@/lib/api/generated';

/** An item of the virtualised list: the flights come first, then the golfers without one. */
export type SheetItem =
  | { kind: 'flight'; flight: TeeSheetFlight }
  | { kind: 'unplaced'; player: TeeSheetPlayer; index: number; count: number };

export function listSheetItems(sheet: TeeSheet | undefined): SheetItem[] {
  if (!sheet) return [];
  const count = sheet.unplacedPlayers.length;
  return [
    ...sheet.flights.map((flight): SheetItem => ({ kind: 'flight', flight })),
    ...sheet.unplacedPlayers.map((player, index): SheetItem => ({
      kind: 'unplaced',
      player,
      index,
      count,
    })),
  ];
}

export function getSheetItemKey(item: SheetItem): string {
  return item.kind === 'flight' ? item.flight.id : item.player.userId;
}

/** Returns the sheet of `stopId`, or the first one when the tour has no such stop. */
export function findSheet(sheets: readonly TeeSheet[] = [], stopId?: string): TeeSheet | undefined {
  return sheets.find((sheet) => sheet.stopId === stopId) ?? sheets[0];
}

export function hasUnpublishedFlights(sheet: TeeSheet): boolean {
  return sheet.flights.some((flight) => !flight.isPublished);
}
