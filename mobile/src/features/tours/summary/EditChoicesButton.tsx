import { router } from 'expo-router';
import { useState } from 'react';

import { ActionMenuSheet, Button } from '@/components';
import { STEPS } from '@/features/registration/steps/stepRules';

const TOPICS = [
  {
    step: STEPS.travel,
    icon: 'car-sport',
    label: 'Travel',
    description: 'Departure city and transport',
  },
  {
    step: STEPS.play,
    icon: 'golf',
    label: 'Golf',
    description: 'Holes, caddy, equipment and instructions',
  },
  { step: STEPS.room, icon: 'bed', label: 'Accommodation', description: 'Single or shared room' },
] as const;

/** Opens the wizard at the step that the golfer picks. The group has its own row on the summary. */
export function EditChoicesButton({ tourId }: { tourId: string }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = TOPICS.map(({ step, ...topic }) => ({
    ...topic,
    onPress: () => router.push(`/tours/${tourId}/register?step=${step}`),
  }));

  return (
    <>
      <Button compact variant="text" label="Edit" onPress={() => setIsSheetVisible(true)} />
      <ActionMenuSheet
        visible={isSheetVisible}
        title="Edit your choices"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
