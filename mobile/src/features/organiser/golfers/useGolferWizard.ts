import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { playSuccessHaptic, useToast } from '@/components';
import { getFirstError, getStepErrors, STEPS } from '@/features/registration/steps/stepRules';
import { useStepNavigation } from '@/features/registration/useStepNavigation';
import type { GolferRegistration } from '@/lib/api/generated';

import { useGolferEditor } from './useGolferEditor';

/** Where the wizard goes once the unsaved changes are saved. */
type Destination = 'nextStep' | 'exit';

/** Runs the wizard's steps from travel to review for an organiser, saving on leaving each step. */
export function useGolferWizard({ golfer, registration }: GolferRegistration) {
  const showToast = useToast();
  const editor = useGolferEditor(registration);
  const isDraft = registration.status === 'draft';
  const navigation = useStepNavigation({
    initialStep: isDraft ? Math.max(registration.currentStep, STEPS.travel) : STEPS.travel,
    firstStep: STEPS.travel,
  });
  const { step, setStep } = navigation;
  const [validatedStep, setValidatedStep] = useState<number | null>(null);
  const [requestedDestination, setRequestedDestination] = useState<Destination>('nextStep');
  const [isFinished, setIsFinished] = useState(false);
  const errors = getStepErrors(step, editor.choices);

  // In an effect, so that the guard against discarding has seen that nothing is left unsaved.
  useEffect(() => {
    if (!isFinished) return;
    router.dismissTo(`/organiser/tours/${registration.tourId}/registrations/${registration.id}`);
  }, [isFinished, registration.id, registration.tourId]);

  async function saveStep(destination: Destination, confirmedCancellationIds: string[] = []) {
    const isAdvancing = destination === 'nextStep';
    setRequestedDestination(destination);
    if (isAdvancing) setValidatedStep(step);
    if (isAdvancing && getFirstError(errors)) return;
    // Overlong instructions can be left behind by going back, and the server would refuse them.
    if (getStepErrors(STEPS.play, editor.choices).stopChoices) {
      setValidatedStep(STEPS.play);
      return setStep(STEPS.play);
    }

    const progress = isDraft && isAdvancing && { currentStep: step + 1 };
    if (!(await editor.saveChanges({ ...progress, confirmedCancellationIds }))) return;
    if (isAdvancing) setStep(step + 1);
    else setIsFinished(true);
  }

  async function submitDraft(): Promise<void> {
    setValidatedStep(step);
    if (getFirstError(errors)) return;
    const submitted = await editor.submitRegistration();
    if (!submitted) return;
    const position = submitted.waitlistPosition;
    const outcome = position === null ? 'registered' : `number ${position} on the waitlist`;
    playSuccessHaptic();
    showToast(`${golfer.name} is ${outcome}.`, 'success');
    setIsFinished(true);
  }

  return {
    ...navigation,
    editor,
    isDraft,
    errors: validatedStep === step ? errors : {},
    goToNextStep: () => saveStep('nextStep'),
    saveAndExit: () => saveStep('exit'),
    confirmConflict: () =>
      saveStep(
        requestedDestination,
        editor.conflicts.map(({ id }) => id),
      ),
    submitDraft,
  };
}
