import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  amountSchema,
  countCodePoints,
  formatNumber,
  normalizeDigits,
  optionalAmountSchema,
} from '@/lib/formatting';
import { optionalPhoneSchema } from '@/lib/forms/phoneSchema';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_STOP_COUNT = 30;
export const MAX_CADDY_CATEGORY_COUNT = 10;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `The limit is ${formatNumber(maxLength)} characters`,
    );
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
const freeByDefaultAmountSchema = optionalAmountSchema.transform((amount) => amount ?? 0);

const capacitySchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/[\s,]/g, ''))
  .pipe(z.string().regex(/^\d*$/, 'Enter a whole number, such as 80'))
  .transform((text) => (text === '' ? null : Number(text)));

const stopSchema = z.object({
  id: z.string(),
  courseName: nameSchema.min(1, 'Choose a course'),
  city: nameSchema.min(1, 'Choose a city'),
  date: z.string().min(1, 'Choose the day of play'),
  fee9: amountSchema,
  fee18: amountSchema,
  cartFee: freeByDefaultAmountSchema,
  lunchIncluded: z.boolean(),
  lunchNote: noteSchema,
  hotelName: nameSchema,
});

const caddyCategorySchema = z.object({
  id: z.string(),
  name: nameSchema.min(1, 'Enter a name, such as A class'),
  feePerRound: amountSchema,
});

/** Parses typed text into a request body. The server checks the rules that span several fields. */
export const tourFormSchema = z
  .object({
    title: nameSchema.min(1, 'Give the tour a name'),
    description: noteSchema,
    importantNotes: noteSchema,
    contactPhone: optionalPhoneSchema,
    startDate: z.string().min(1, 'Choose the first day'),
    endDate: z.string().min(1, 'Choose the last day'),
    registrationClosesAt: z.string().min(1, 'Choose when registration closes'),
    capacity: capacitySchema,
    stops: z.array(stopSchema),
    caddyCategories: z.array(caddyCategorySchema),
    singleRoomFee: freeByDefaultAmountSchema,
    sharedRoomFee: optionalAmountSchema,
    accommodationNote: noteSchema,
    organiserTransportFee: freeByDefaultAmountSchema,
    transportNote: noteSchema,
    paymentInstructions: noteSchema,
  })
  // A shared rate left empty must not make shared rooms free.
  .transform((tour) => ({ ...tour, sharedRoomFee: tour.sharedRoomFee ?? tour.singleRoomFee }));

export type TourFormValues = z.input<typeof tourFormSchema>;
export type TourFormOutput = z.output<typeof tourFormSchema>;
export type TourFieldName = keyof TourFormValues;
export type StopFormValues = TourFormValues['stops'][number];
export type TourForm = UseFormReturn<TourFormValues, unknown, TourFormOutput>;
