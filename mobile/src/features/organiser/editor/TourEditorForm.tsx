import { router } from 'expo-router';
import { useEffect } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { Banner, playSuccessHaptic, Screen, SegmentedTabs, useToast } from '@/components';
import type { OrganiserTour } from '@/lib/api/generated';
import { toOptions } from '@/lib/formatting';
import { DiscardChangesGuard } from '@/lib/forms/DiscardChangesGuard';

import { STATUS_ACTIONS } from '../tours/statusActions';
import { DatesSection } from './DatesSection';
import { DetailsSection } from './DetailsSection';
import { EditorFooter } from './EditorFooter';
import { EditorPromptSheet } from './EditorPromptSheet';
import { FeesSection } from './FeesSection';
import { SECTION_LABELS, type SectionName } from './sections';
import { StopsSection } from './StopsSection';
import { useTourEditor } from './useTourEditor';

const SECTION_COMPONENTS = {
  details: DetailsSection,
  dates: DatesSection,
  stops: StopsSection,
  fees: FeesSection,
};

const OUTCOME_MESSAGES = { saved: 'Tour saved', published: STATUS_ACTIONS.publish.successMessage };

const COMPLETED_TOUR_MESSAGE =
  'This tour is over. A corrected fee changes what golfers owe. To run the tour again, duplicate it instead.';

interface TourEditorFormProps {
  /** Read once: a later refetch never replaces what is being typed. Undefined for a new tour. */
  initialTour?: OrganiserTour;
  initialSection?: SectionName;
}

export function TourEditorForm({ initialTour, initialSection = 'details' }: TourEditorFormProps) {
  const editor = useTourEditor(initialTour, initialSection);
  const { form, outcome, section, tourId } = editor;
  const { isDirty } = useFormState({ control: form.control });
  const showToast = useToast();
  const CurrentSection = SECTION_COMPONENTS[section];

  // An effect, because the guard has to be released before the screen closes.
  useEffect(() => {
    if (!outcome) return;
    playSuccessHaptic();
    showToast(OUTCOME_MESSAGES[outcome]);
    router.dismissTo(`/organiser/tours/${tourId}`);
  }, [outcome, showToast, tourId]);

  return (
    <FormProvider {...form}>
      <Screen
        title={initialTour ? 'Edit tour' : 'New tour'}
        scrollKey={section}
        banner={
          <SegmentedTabs
            options={toOptions(SECTION_LABELS)}
            value={section}
            onChange={editor.setSection}
          />
        }
        footer={<EditorFooter editor={editor} />}
      >
        {initialTour?.status === 'completed' && (
          <Banner tone="accent" icon="alert-circle-outline" message={COMPLETED_TOUR_MESSAGE} />
        )}
        <CurrentSection />
      </Screen>
      <EditorPromptSheet editor={editor} />
      <DiscardChangesGuard hasChanges={isDirty && !outcome} />
    </FormProvider>
  );
}
