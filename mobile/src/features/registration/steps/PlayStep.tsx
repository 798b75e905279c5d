import { Fragment, useDeferredValue } from 'react';

import { Button, playSelectionHaptic, ScreenHeading, useToast } from '@/components';
import type { StopChoice, StopChoiceChangeRequest } from '@/lib/api/generated';

import { StopCard } from './StopCard';
import type { StepProps } from './types';

/** Returns the changes that give every stop the play options of `source`. Instructions stay. */
function copyPlayOptions(source: StopChoice, choices: StopChoice[]): StopChoiceChangeRequest[] {
  const { holes, caddyCategoryId, equipment } = source;
  return choices
    .map((choice) => ({
      stopId: choice.stopId,
      ...(choice.holes !== holes && { holes }),
      ...(choice.caddyCategoryId !== caddyCategoryId && { caddyCategoryId }),
      ...(choice.equipment !== equipment && { equipment }),
    }))
    .filter((change) => Object.keys(change).length > 1);
}

export function PlayStep({ tour, choices, onChange, disabled, golferName }: StepProps) {
  const showToast = useToast();
  const stopCount = tour.stops.length;
  // One card fills a phone's screen, so the others render after the first frame.
  const renderedStopCount = useDeferredValue(stopCount, 1);

  function copyToEveryStop(source: StopChoice): void {
    const stopChoices = copyPlayOptions(source, choices.stopChoices);
    if (stopChoices.length > 0) onChange({ stopChoices });
    playSelectionHaptic();
    showToast('Every stop now has these holes, caddy and equipment.');
  }

  return (
    <>
      <ScreenHeading title={`How will ${golferName ?? 'you'} play?`} />
      {tour.stops.slice(0, renderedStopCount).map((stop, index) => {
        const choice = choices.stopChoices.find(({ stopId }) => stopId === stop.id);
        if (!choice) return null;
        return (
          <Fragment key={stop.id}>
            <StopCard
              stop={stop}
              position={index + 1}
              stopCount={stopCount}
              caddyCategories={tour.caddyCategories}
              holes={choice.holes}
              caddyCategoryId={choice.caddyCategoryId}
              equipment={choice.equipment}
              instructions={choice.instructions}
              disabled={disabled}
              onChange={onChange}
            />
            {index === 0 && stopCount > 1 && !disabled && (
              <Button
                compact
                variant="outline"
                icon="copy-outline"
                label="Use these choices for every stop"
                onPress={() => copyToEveryStop(choice)}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}
