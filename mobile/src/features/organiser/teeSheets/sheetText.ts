import type { TeeSheet, TeeSheetFlight } from '@/lib/api/generated';
import { formatDate, formatTimeOfDay, joinDetails } from '@/lib/formatting';

export function formatTeeTime(flight: TeeSheetFlight): string {
  return flight.teeTime === null ? 'After midnight' : formatTimeOfDay(flight.teeTime);
}

export function formatFlightHoles(flight: TeeSheetFlight): string {
  return flight.holes === null ? '9 and 18 holes' : `${flight.holes} holes`;
}

/** Returns `sheet` as a WhatsApp message, in which asterisks make text bold. */
export function buildShareText(tourTitle: string, sheet: TeeSheet): string {
  const heading = [
    `*${tourTitle}: ${sheet.isPublished ? 'tee sheet' : 'provisional tee sheet'}*`,
    joinDetails(sheet.courseName, formatDate(sheet.date)),
  ];
  const flights = sheet.flights.map((flight) => [
    joinDetails(`*${formatTeeTime(flight)}*`, formatFlightHoles(flight)),
    ...flight.players.map((player) => player.name),
  ]);
  const unplacedNames = sheet.unplacedPlayers.map((player) => player.name);
  const unplaced = unplacedNames.length > 0 ? [['*No flight yet*', ...unplacedNames]] : [];

  return [heading, ...flights, ...unplaced].map((lines) => lines.join('\n')).join('\n\n');
}
