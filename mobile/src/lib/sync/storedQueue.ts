import { z } from 'zod';

import type { RegistrationChanges } from './changes';

const changesSchema = z.object({
  currentStep: z.number().optional(),
  departureCity: z.string().optional(),
  transportMode: z.enum(['ownCar', 'needSeat', 'organiser']).optional(),
  roomType: z.enum(['single', 'shared']).optional(),
  stopChoices: z
    .array(
      z.object({
        stopId: z.string(),
        holes: z.literal([9, 18]).optional(),
        caddyCategoryId: z.string().nullable().optional(),
        equipment: z.enum(['none', 'trolley', 'cart']).optional(),
        instructions: z.string().optional(),
      }),
    )
    .optional(),
  confirmedCancellationIds: z.array(z.string()).optional(),
}) satisfies z.ZodType<RegistrationChanges>;

const editSchema = z.object({
  id: z.string(),
  userId: z.string(),
  tourId: z.string(),
  tourTitle: z.string(),
  /** Names the edit in a refusal. Empty for the wizard's step, which is not one of the choices. */
  description: z.string(),
  changes: changesSchema,
});

const refusalSchema = z.object({
  edit: editSchema,
  reason: z.string(),
  /** The arrangements that the user can agree to cancel, after which the server takes the edit. */
  conflictIds: z.array(z.string()),
});

export const storedQueueSchema = z.object({
  edits: z.array(editSchema),
  refusals: z.array(refusalSchema).catch([]),
  sequenceNumber: z.number().catch(0),
});

export type Edit = z.infer<typeof editSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
