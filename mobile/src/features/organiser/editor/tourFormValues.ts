import type { OrganiserTour } from '@/lib/api/generated';
import { formatNumber, formatPhone } from '@/lib/formatting';

import type { TourFieldName, TourFormValues } from './tourFormSchema';

export const EMPTY_TOUR_VALUES: TourFormValues = {
  title: '',
  description: '',
  importantNotes: '',
  contactPhone: '',
  startDate: '',
  endDate: '',
  registrationClosesAt: '',
  capacity: '',
  stops: [],
  caddyCategories: [],
  singleRoomFee: '',
  sharedRoomFee: '',
  accommodationNote: '',
  organiserTransportFee: '',
  transportNote: '',
  paymentInstructions: '',
};

export function toTourFormValues(tour: OrganiserTour): TourFormValues {
  return {
    title: tour.title,
    description: tour.description,
    importantNotes: tour.importantNotes,
    contactPhone: tour.contactPhone && formatPhone(tour.contactPhone),
    startDate: tour.startDate,
    endDate: tour.endDate,
    registrationClosesAt: tour.registrationClosesAt,
    capacity: tour.capacity === null ? '' : String(tour.capacity),
    stops: tour.stops.map((stop) => ({
      id: stop.id,
      courseName: stop.courseName,
      city: stop.city,
      date: stop.date,
      fee9: formatNumber(stop.fee9),
      fee18: formatNumber(stop.fee18),
      cartFee: formatNumber(stop.cartFee),
      lunchIncluded: stop.lunchIncluded,
      lunchNote: stop.lunchNote,
      hotelName: stop.hotelName,
    })),
    caddyCategories: tour.caddyCategories.map(({ id, name, feePerRound }) => ({
      id,
      name,
      feePerRound: formatNumber(feePerRound),
    })),
    singleRoomFee: formatNumber(tour.singleRoomFee),
    sharedRoomFee: formatNumber(tour.sharedRoomFee),
    accommodationNote: tour.accommodationNote,
    organiserTransportFee: formatNumber(tour.organiserTransportFee),
    transportNote: tour.transportNote,
    paymentInstructions: tour.paymentInstructions,
  };
}

/** Returns the top-level fields whose value differs. A list counts as one field. */
export function listChangedFields(base: TourFormValues, edited: TourFormValues): TourFieldName[] {
  return (Object.keys(base) as TourFieldName[]).filter(
    (name) => JSON.stringify(base[name]) !== JSON.stringify(edited[name]),
  );
}

/** Applies the fields that `local` changed since `base` on top of `remote`. */
export function mergeTourValues(
  base: TourFormValues,
  local: TourFormValues,
  remote: TourFormValues,
): TourFormValues {
  const localChanges = listChangedFields(base, local).map((name) => [name, local[name]]);
  return { ...remote, ...Object.fromEntries(localChanges) };
}
