import type {
  PatchedRegistrationChangeRequest,
  Registration,
  StopChoiceChangeRequest,
} from '@/lib/api/generated';

/** The body of `updateRegistration`. Only the fields that are present change, also within a stop. */
export type RegistrationChanges = PatchedRegistrationChangeRequest;

/** Returns a path for each field that `changes` sets, such as `roomType` or `<stopId>.holes`. */
function listFieldPaths(changes: RegistrationChanges): string[] {
  const { stopChoices = [], confirmedCancellationIds: _ids, ...fields } = changes;
  const stopFieldPaths = stopChoices.flatMap(({ stopId, ...stopFields }) =>
    Object.keys(stopFields).map((fieldName) => `${stopId}.${fieldName}`),
  );
  return [...Object.keys(fields), ...stopFieldPaths];
}

/** Returns whether `newer` sets every field of `older`, so that `older` need not be sent. */
export function isSuperseded(older: RegistrationChanges, newer: RegistrationChanges): boolean {
  const newerPaths = listFieldPaths(newer);
  return listFieldPaths(older).every((path) => newerPaths.includes(path));
}

/** Returns one request body with the effect of `changesList` sent in order. */
export function mergeChanges(changesList: RegistrationChanges[]): RegistrationChanges {
  const merged: RegistrationChanges = {};
  const stopChangeByStopId = new Map<string, StopChoiceChangeRequest>();
  const confirmedIds = new Set<string>();

  for (const { stopChoices = [], confirmedCancellationIds = [], ...fields } of changesList) {
    Object.assign(merged, fields);
    for (const change of stopChoices) {
      stopChangeByStopId.set(change.stopId, {
        ...stopChangeByStopId.get(change.stopId),
        ...change,
      });
    }
    confirmedCancellationIds.forEach((id) => confirmedIds.add(id));
  }

  if (stopChangeByStopId.size > 0) merged.stopChoices = [...stopChangeByStopId.values()];
  if (confirmedIds.size > 0) merged.confirmedCancellationIds = [...confirmedIds];
  return merged;
}

/** Returns `registration` with `changes` applied. A change to an unknown stop has no effect. */
export function applyChanges<Choices extends Pick<Registration, 'stopChoices'>>(
  registration: Choices,
  changes: RegistrationChanges,
): Choices {
  const { stopChoices = [], confirmedCancellationIds: _ids, ...fields } = changes;
  return {
    ...registration,
    ...fields,
    stopChoices: registration.stopChoices.map((choice) => ({
      ...choice,
      ...stopChoices.find((change) => change.stopId === choice.stopId),
    })),
  };
}
