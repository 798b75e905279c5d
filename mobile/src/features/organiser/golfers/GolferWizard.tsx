import type { ReactNode } from 'react';

import {
  AmountFooter,
  Banner,
  Button,
  ConfirmSheet,
  FieldError,
  FooterNote,
  Screen,
  StepProgress,
  type ButtonProps,
} from '@/components';
import { PlayStep } from '@/features/registration/steps/PlayStep';
import { ReviewStep } from '@/features/registration/steps/ReviewStep';
import { RoomStep } from '@/features/registration/steps/RoomStep';
import { getFirstError, STEPS } from '@/features/registration/steps/stepRules';
import { TravelStep } from '@/features/registration/steps/TravelStep';
import type { GolferRegistration } from '@/lib/api/generated';
import { getFirstName } from '@/lib/formatting';
import { DiscardChangesGuard } from '@/lib/forms/DiscardChangesGuard';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { useGolferWizard } from './useGolferWizard';

type WizardState = ReturnType<typeof useGolferWizard>;

export function GolferWizard({
  queryBanner,
  ...details
}: GolferRegistration & { queryBanner: ReactNode }) {
  const { golfer, tour, registration } = details;
  const wizard = useGolferWizard(details);
  const { step, editor } = wizard;
  const stepProps = {
    tour,
    choices: editor.choices,
    errors: wizard.errors,
    golferName: getFirstName(golfer.name),
    onChange: editor.changeRegistration,
  };

  return (
    <Screen
      title={`Step ${step} of ${STEPS.review}`}
      banner={
        <>
          {queryBanner}
          <StepProgress currentStep={step} stepCount={STEPS.review} />
        </>
      }
      footer={<WizardFooter wizard={wizard} />}
      scrollKey={step}
      onBack={wizard.goBack}
    >
      {step === STEPS.travel && <TravelStep {...stepProps} />}
      {step === STEPS.play && <PlayStep {...stepProps} />}
      {step === STEPS.room && <RoomStep {...stepProps} />}
      {step === STEPS.review ? (
        <ReviewStep
          title={`Review for ${golfer.name}`}
          tour={tour}
          choices={editor.choices}
          invoice={registration.invoice}
          onStepSelect={wizard.setStep}
        />
      ) : (
        <Button
          compact
          variant="text"
          label={wizard.isDraft ? 'Finish later' : 'Save and finish'}
          className="self-center"
          onPress={wizard.saveAndExit}
        />
      )}
      <ConfirmSheet
        destructive
        visible={editor.conflicts.length > 0}
        title="Confirm this change"
        message={editor.conflicts.map(({ message }) => message).join(' ')}
        confirmLabel="Make the change"
        cancelLabel="Keep it as it is"
        onConfirm={wizard.confirmConflict}
        onClose={editor.dismissConflict}
      />
      <DiscardChangesGuard hasChanges={editor.hasChanges && !wizard.hasPreviousStep} />
    </Screen>
  );
}

function getMainAction(wizard: WizardState): ButtonProps {
  const { step, isDraft } = wizard;
  if (step !== STEPS.review) return { label: 'Next', onPress: wizard.goToNextStep };
  if (isDraft) return { label: 'Submit', onPress: wizard.submitDraft };
  return { label: 'Done', onPress: wizard.saveAndExit };
}

function getAmountLabel({ step, isDraft, editor }: WizardState): string {
  if (editor.hasChanges) return 'Before this change';
  return isDraft && step !== STEPS.review ? 'Estimated so far' : 'Estimated total';
}

function WizardFooter({ wizard }: { wizard: WizardState }) {
  const { step, errors, editor } = wizard;
  const isOnline = useIsOnline();

  return (
    <>
      {!!editor.errorMessage && <Banner tone="danger" message={editor.errorMessage} />}
      <FieldError message={step === STEPS.review ? getFirstError(errors) : errors.stopChoices} />
      <AmountFooter
        label={getAmountLabel(wizard)}
        amount={editor.choices.invoice.totalAmount}
        action={{ ...getMainAction(wizard), disabled: !isOnline }}
      />
      {!isOnline && <FooterNote text="You can carry on once you are back online." />}
    </>
  );
}
