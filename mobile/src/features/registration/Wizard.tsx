import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AmountFooter, Button, ConfirmSheet, FieldError, Screen, StepProgress } from '@/components';
import type { Summary } from '@/lib/api/generated';
import { DiscardChangesGuard } from '@/lib/forms/DiscardChangesGuard';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSaveStatus } from '@/lib/sync/selectors';

import { SaveIndicator } from './SaveIndicator';
import { ModeStep } from './steps/ModeStep';
import { PlayStep } from './steps/PlayStep';
import { ReviewStep } from './steps/ReviewStep';
import { RoomStep } from './steps/RoomStep';
import { getFirstError, getStepErrors, STEPS } from './steps/stepRules';
import { TravelStep } from './steps/TravelStep';
import { SubmitFooter } from './SubmitFooter';
import { useRegistrationEditor } from './useRegistrationEditor';
import { useStepNavigation } from './useStepNavigation';
import { WizardBanner } from './WizardBanner';

interface WizardProps {
  summary: Summary;
  /** Overrides the saved step. For a submitted registration it is the only step shown. */
  requestedStep: number | undefined;
  queryBanner: ReactNode;
}

export function Wizard({ summary, requestedStep, queryBanner }: WizardProps) {
  const { tour } = summary;
  const editor = useRegistrationEditor(summary);
  const { registration, changeRegistration } = editor;
  const saveStatus = useAppSelector((state) => selectSaveStatus(state, tour.id));
  const isDraft = registration.status === 'draft';
  const isClosed = tour.status !== 'open';
  const isSingleStep = !isDraft && requestedStep !== undefined;

  const initialStep = requestedStep ?? (isDraft ? registration.currentStep : STEPS.mode);
  const { step, setStep, hasPreviousStep, goBack } = useStepNavigation({
    initialStep,
    firstStep: isDraft ? STEPS.mode : initialStep,
  });
  const [validatedStep, setValidatedStep] = useState<number | null>(null);
  const [returnsToReview, setReturnsToReview] = useState(false);
  const errors = isClosed ? {} : getStepErrors(step, registration);
  const firstError = getFirstError(errors);
  const showsErrors = validatedStep === step;

  /** Runs `navigate` unless the step has an error, which is then shown. */
  function navigateIfValid(navigate: () => void): void {
    setValidatedStep(step);
    if (!firstError) navigate();
  }

  function goToNextStep(): void {
    if (isDraft && !isClosed) changeRegistration({ currentStep: step + 1 });
    setStep(step + 1);
  }

  function closeWizard(): void {
    router.dismissTo(isDraft ? '/' : `/tours/${tour.id}/summary`);
  }

  function openStepFromReview(selectedStep: number): void {
    setReturnsToReview(true);
    setStep(selectedStep);
  }

  function getStepAction() {
    if (isSingleStep || step === STEPS.review) return { label: 'Done', navigate: closeWizard };
    if (returnsToReview) return { label: 'Done', navigate: () => setStep(STEPS.review) };
    return { label: 'Next', navigate: goToNextStep };
  }

  function renderFooter(): ReactNode {
    if (step === STEPS.review && isDraft) {
      return (
        <SubmitFooter
          tour={tour}
          willBeWaitlisted={summary.willBeWaitlisted}
          saveStatus={saveStatus}
          choiceError={firstError}
        />
      );
    }
    const { label, navigate } = getStepAction();
    const estimateLabel = isDraft ? 'Estimated so far' : 'Estimated total';
    return (
      <>
        {showsErrors && <FieldError message={errors.stopChoices} />}
        <AmountFooter
          label={saveStatus === 'local' ? 'Updates on reconnect' : estimateLabel}
          amount={registration.invoice.totalAmount}
          action={{ label, onPress: () => navigateIfValid(navigate) }}
        />
      </>
    );
  }

  const stepProps = {
    tour,
    choices: registration,
    onChange: changeRegistration,
    errors: showsErrors ? errors : undefined,
    arrangements: summary,
    disabled: isClosed,
  };

  return (
    <Screen
      title={isSingleStep ? 'Edit' : `Step ${step} of ${STEPS.review}`}
      headerRight={
        !isClosed && <SaveIndicator saveStatus={editor.hasUnsavedText ? 'unsaved' : saveStatus} />
      }
      banner={
        <>
          <WizardBanner tour={tour} saveStatus={saveStatus} queryBanner={queryBanner} />
          {!isSingleStep && <StepProgress currentStep={step} stepCount={STEPS.review} />}
        </>
      }
      footer={renderFooter()}
      scrollKey={step}
      onBack={goBack}
    >
      {step === STEPS.mode && <ModeStep summary={summary} disabled={isClosed} />}
      {step === STEPS.travel && <TravelStep {...stepProps} />}
      {step === STEPS.play && <PlayStep {...stepProps} />}
      {step === STEPS.room && <RoomStep {...stepProps} />}
      {step === STEPS.review && (
        <ReviewStep
          title={isDraft && !isClosed ? 'Review and submit' : 'Review your choices'}
          tour={tour}
          choices={registration}
          invoice={registration.invoice}
          invoiceNote={
            saveStatus === 'local' ? 'This estimate updates when you reconnect' : undefined
          }
          onStepSelect={openStepFromReview}
        />
      )}
      {isDraft && !isClosed && !editor.hasUnsavedText && (
        <Button
          compact
          variant="text"
          label="Finish later"
          className="self-center"
          onPress={closeWizard}
        />
      )}
      <ConfirmSheet
        destructive
        visible={editor.conflict !== undefined}
        title="Confirm this change"
        message={editor.conflict?.message}
        confirmLabel="Make the change"
        cancelLabel="Keep it as it is"
        onConfirm={editor.confirmConflict}
        onClose={editor.dismissConflict}
      />
      <DiscardChangesGuard hasChanges={editor.hasUnsavedText && !hasPreviousStep} />
    </Screen>
  );
}
