import type { StopChoiceChangeRequest, Tour } from '@/lib/api/generated';
import {
  EQUIPMENT_LABELS,
  joinDetails,
  ROOM_TYPE_LABELS,
  TRANSPORT_MODE_LABELS,
} from '@/lib/formatting';
import type { RegistrationChanges } from '@/lib/sync/changes';

function describeStopChange(tour: Tour, change: StopChoiceChangeRequest): string {
  const { stopId, holes, caddyCategoryId, equipment, instructions } = change;
  const stop = tour.stops.find(({ id }) => id === stopId);
  const caddyCategory = tour.caddyCategories.find(({ id }) => id === caddyCategoryId);
  const details = joinDetails(
    holes !== undefined && `${holes} holes`,
    caddyCategoryId !== undefined && (caddyCategory?.caddyName ?? 'No caddy'),
    equipment && (equipment === 'none' ? 'No trolley or cart' : EQUIPMENT_LABELS[equipment]),
    instructions !== undefined && (instructions ? `“${instructions}”` : 'No special instructions'),
  );
  return stop ? `${stop.courseName}: ${details}` : details;
}

/** Returns `changes` in the user's words, or an empty string when only the step changed. */
export function describeChanges(tour: Tour, changes: RegistrationChanges): string {
  const { departureCity, transportMode, roomType, stopChoices = [] } = changes;
  return joinDetails(
    departureCity && `Departure city: ${departureCity}`,
    transportMode && `Transport: ${TRANSPORT_MODE_LABELS[transportMode]}`,
    roomType && `Accommodation: ${ROOM_TYPE_LABELS[roomType]}`,
    ...stopChoices.map((change) => describeStopChange(tour, change)),
  );
}
