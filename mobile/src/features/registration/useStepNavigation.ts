import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { navigateBack } from '@/components';

/** The actions of Android's back button and of the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface StepNavigationOptions {
  initialStep: number;
  /** Going back from this step, or an earlier one, leaves the screen. */
  firstStep: number;
}

/** Holds the step of a one-screen wizard, and makes every way of going back go back one step. */
export function useStepNavigation({ initialStep, firstStep }: StepNavigationOptions) {
  const navigation = useNavigation();
  const [step, setStep] = useState(initialStep);
  const hasPreviousStep = step > firstStep;

  function goBack(): void {
    if (hasPreviousStep) setStep(step - 1);
    else navigateBack();
  }

  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) goBack();
    else navigation.dispatch(action);
  });

  return { step, setStep, hasPreviousStep, goBack };
}
