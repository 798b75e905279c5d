import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type FieldPath } from 'react-hook-form';

import { toRequestError } from '@/lib/api/errors';
import {
  useCreateTourMutation,
  useLazyGetOrganiserTourQuery,
  usePreviewTourEditMutation,
  usePublishTourMutation,
  useUpdateTourMutation,
  type OrganiserTour,
  type TourEditImpact,
} from '@/lib/api/generated';
import { setFormErrors } from '@/lib/forms/setFormErrors';

import { findFirstSection, listSectionFields, type SectionName } from './sections';
import { tourFormSchema, type TourFormOutput, type TourFormValues } from './tourFormSchema';
import { EMPTY_TOUR_VALUES, mergeTourValues, toTourFormValues } from './tourFormValues';

/** A question that the organiser answers before the save can finish. */
export type EditorPrompt =
  | { kind: 'publish'; body: TourFormOutput }
  | { kind: 'impact'; body: TourFormOutput; impact: TourEditImpact }
  | { kind: 'conflict'; remoteTour: OrganiserTour };

export type TourEditor = ReturnType<typeof useTourEditor>;

/** Holds the form of a new or existing tour, and saves it. No failure clears what was typed. */
export function useTourEditor(initialTour: OrganiserTour | undefined, initialSection: SectionName) {
  const [tourId] = useState(() => initialTour?.id ?? randomUUID());
  // The version that the form's edits are based on; undefined until a new tour is first saved.
  const [baseTour, setBaseTour] = useState(initialTour);
  const baseValues = baseTour ? toTourFormValues(baseTour) : EMPTY_TOUR_VALUES;
  const [section, setSection] = useState(initialSection);
  const [prompt, setPrompt] = useState<EditorPrompt | null>(null);
  const [outcome, setOutcome] = useState<'saved' | 'published' | null>(null);
  const [invalidFieldPaths, setInvalidFieldPaths] = useState<string[]>([]);
  const form = useForm({
    resolver: zodResolver(tourFormSchema),
    defaultValues: baseValues,
    mode: 'onTouched',
  });
  const [createTour] = useCreateTourMutation();
  const [updateTour] = useUpdateTourMutation();
  const [publishTour] = usePublishTourMutation();
  const [previewTourEdit] = usePreviewTourEditMutation();
  const [fetchTour] = useLazyGetOrganiserTourQuery();

  // Focus scrolls a field into view. It waits for the render, because the field's section may be new.
  useEffect(() => {
    const [firstPath] = invalidFieldPaths;
    if (firstPath) form.setFocus(firstPath as FieldPath<TourFormValues>);
  }, [form, invalidFieldPaths]);

  function showFirstInvalidSection(fieldPaths: string[]): void {
    setSection((current) => findFirstSection(fieldPaths) ?? current);
    setInvalidFieldPaths(fieldPaths);
  }

  async function showFailure(error: unknown): Promise<void> {
    const { code, fieldErrors } = toRequestError(error);
    const remoteTour = code === 'tour_outdated' ? (await fetchTour({ tourId })).data : undefined;
    setPrompt(remoteTour ? { kind: 'conflict', remoteTour } : null);
    if (remoteTour) return;
    setFormErrors(form, error);
    showFirstInvalidSection(fieldErrors.map(({ field }) => field));
  }

  function rebaseForm(tour: OrganiserTour): void {
    setBaseTour(tour);
    form.reset(toTourFormValues(tour));
  }

  async function saveTour(body: TourFormOutput, { shouldPublish = false } = {}): Promise<void> {
    const saved = await (baseTour
      ? updateTour({ tourId, body: { ...body, version: baseTour.version } })
      : createTour({ body: { ...body, id: tourId } }));
    if (saved.error) return showFailure(saved.error);
    rebaseForm(saved.data);

    const published = shouldPublish ? await publishTour({ tourId }) : undefined;
    if (published?.error) return showFailure(published.error);
    setPrompt(null);
    setOutcome(shouldPublish ? 'published' : 'saved');
  }

  async function saveUnlessGolfersAreAffected(body: TourFormOutput): Promise<void> {
    if (!baseTour || baseTour.status === 'draft') return saveTour(body);
    const preview = await previewTourEdit({ tourId, body: { ...body, version: baseTour.version } });
    if (preview.error) return showFailure(preview.error);
    const impact = preview.data;
    if (impact.affectedGolferCount + impact.promotedGolferCount === 0) return saveTour(body);
    setPrompt({ kind: 'impact', body, impact });
  }

  function submitForm(onValid: (body: TourFormOutput) => unknown): Promise<unknown> {
    return form.handleSubmit(onValid, (errors) => showFirstInvalidSection(Object.keys(errors)))();
  }

  async function advanceTo(nextSection: SectionName): Promise<void> {
    if (await form.trigger(listSectionFields(section), { shouldFocus: true }))
      setSection(nextSection);
  }

  function resolveConflict(
    remoteTour: OrganiserTour,
    { keepLocalChanges }: { keepLocalChanges: boolean },
  ): void {
    const mergedValues = mergeTourValues(
      baseValues,
      form.getValues(),
      toTourFormValues(remoteTour),
    );
    rebaseForm(remoteTour);
    if (keepLocalChanges) form.reset(mergedValues, { keepDefaultValues: true });
    setPrompt(null);
  }

  return {
    form,
    tourId,
    baseValues,
    isDraft: !baseTour || baseTour.status === 'draft',
    section,
    prompt,
    outcome,
    setSection,
    advanceTo,
    saveTour,
    resolveConflict,
    requestSave: () => submitForm(saveUnlessGolfersAreAffected),
    requestPublication: () => submitForm((body) => setPrompt({ kind: 'publish', body })),
    dismissPrompt: () => setPrompt(null),
  };
}
