import type {
  PatchedRegistrationChangeRequest,
  Registration,
  Summary,
  UpdateRegistrationApiArg,
} from '@/lib/api/generated';

import { createApiError } from './errors';
import { buildRegistration, buildSummary } from './fixtures/tours';
import type { Handlers } from './types';

/** A draft with every choice made. */
export function buildDraft(overrides: Partial<Registration> = {}): Registration {
  return buildRegistration({ status: 'draft', currentStep: 1, ...overrides });
}

/** Stores one registration, as the server would. Tests add any refusals themselves. */
export class FakeRegistration {
  private lastSequenceNumber = 0;

  constructor(public summary: Summary = buildSummary({ registration: buildDraft() })) {}

  get registration(): Registration {
    return this.summary.registration;
  }

  setFields(fields: Partial<Registration>): Registration {
    this.summary = { ...this.summary, registration: { ...this.registration, ...fields } };
    return this.registration;
  }

  applyPatch(body: PatchedRegistrationChangeRequest): Registration {
    const { stopChoices: stopChanges = [], confirmedCancellationIds: _ids, ...fields } = body;
    const stopChoices = this.registration.stopChoices.map((choice) =>
      Object.assign({}, choice, ...stopChanges.filter(({ stopId }) => stopId === choice.stopId)),
    );
    return this.setFields({ ...fields, stopChoices });
  }

  /** Applies the request unless one with a higher `sequenceNumber` came first. */
  applyRequest({ body, sequenceNumber = 0 }: UpdateRegistrationApiArg): Registration {
    if (sequenceNumber < this.lastSequenceNumber)
      throw createApiError(409, { code: 'outdated_edit' });
    this.lastSequenceNumber = sequenceNumber;
    return this.applyPatch(body);
  }

  readonly handlers = {
    getSummary: () => this.summary,
    updateRegistration: ({ body }) => this.applyPatch(body),
    submitRegistration: () => this.setFields({ status: 'submitted' }),
  } satisfies Handlers;
}
