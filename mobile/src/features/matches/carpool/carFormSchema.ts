import { z } from 'zod';

import type { CarpoolBoard } from '@/lib/api/generated';
import { amountSchema, countCodePoints, formatNumber } from '@/lib/formatting';

export const MAX_SEAT_COUNT = 6;
const DEFAULT_SEAT_COUNT = 3;
const MAX_NOTE_LENGTH = 5000;

export const carFormSchema = z.object({
  seatsTotal: z.number(),
  totalCost: amountSchema,
  departureCity: z.string().trim().min(1, 'Choose the city you leave from'),
  note: z
    .string()
    .trim()
    .refine(
      (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
      `The limit is ${formatNumber(MAX_NOTE_LENGTH)} characters`,
    ),
});

export type CarFormValues = z.input<typeof carFormSchema>;

export function getCarFormDefaults({ myCar, departureCity }: CarpoolBoard): CarFormValues {
  if (!myCar) return { seatsTotal: DEFAULT_SEAT_COUNT, totalCost: '', departureCity, note: '' };
  const { car } = myCar;
  return {
    seatsTotal: car.seatsTotal,
    totalCost: formatNumber(car.totalCost),
    departureCity: car.departureCity,
    note: car.note,
  };
}
