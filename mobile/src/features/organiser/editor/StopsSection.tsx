import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import {
  ActionMenuSheet,
  Button,
  ConfirmSheet,
  EmptyState,
  FieldError,
  FooterNote,
  ScreenHeading,
} from '@/components';

import type { Course } from './courses';
import { CourseSheet } from './CourseSheet';
import { useTourForm } from './fields';
import { buildNextStop } from './prefill';
import { StopCard } from './StopCard';
import { StopSheet } from './StopSheet';
import { MAX_STOP_COUNT } from './tourFormSchema';

type OpenSheet = { kind: 'edit' | 'menu' | 'remove'; index: number } | null;

export function StopsSection() {
  const { control, getValues, setValue, clearErrors } = useTourForm();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'stops' });
  const { errors } = useFormState({ control, name: 'stops' });
  const [isCourseSheetVisible, setIsCourseSheetVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = () => setOpenSheet(null);
  const isFull = fields.length >= MAX_STOP_COUNT;

  function addStop(course: Course): void {
    if (errors.stops?.message) clearErrors('stops');
    append(buildNextStop(getValues(), course), { shouldFocus: false });
    setOpenSheet({ kind: 'edit', index: fields.length });
  }

  /** The two stops also exchange their days, so that the itinerary stays in date order. */
  function swapStops(firstIndex: number, secondIndex: number): void {
    const [firstDate, secondDate] = getValues([
      `stops.${firstIndex}.date`,
      `stops.${secondIndex}.date`,
    ]);
    swap(firstIndex, secondIndex);
    setValue(`stops.${firstIndex}.date`, firstDate, { shouldDirty: true });
    setValue(`stops.${secondIndex}.date`, secondDate, { shouldDirty: true });
  }

  return (
    <>
      <ScreenHeading title="Stops" subtitle="Add one for each round. Fees carry over." />
      {fields.length === 0 && (
        <EmptyState
          icon="golf-outline"
          title="No stops yet"
          message="Start with the first course of the tour."
        />
      )}
      {fields.map((field, index) => (
        <StopCard
          key={field.id}
          index={index}
          onEdit={() => setOpenSheet({ kind: 'edit', index })}
          onOpenMenu={() => setOpenSheet({ kind: 'menu', index })}
        />
      ))}
      {!!errors.stops?.message && <FieldError message={errors.stops.message} />}
      <Button
        label="Add a stop"
        icon="add"
        variant="outline"
        disabled={isFull}
        onPress={() => setIsCourseSheetVisible(true)}
      />
      {isFull && <FooterNote text={`A tour can have at most ${MAX_STOP_COUNT} stops.`} />}

      <CourseSheet
        visible={isCourseSheetVisible}
        onSelect={addStop}
        onClose={() => setIsCourseSheetVisible(false)}
      />
      {openSheet?.kind === 'edit' && <StopSheet index={openSheet.index} onClose={closeSheet} />}
      {openSheet?.kind === 'menu' && (
        <StopMenuSheet
          index={openSheet.index}
          stopCount={fields.length}
          onEdit={() => setOpenSheet({ ...openSheet, kind: 'edit' })}
          onMove={(newIndex) => swapStops(openSheet.index, newIndex)}
          onRemove={() => setOpenSheet({ ...openSheet, kind: 'remove' })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'remove' && (
        <ConfirmSheet
          visible
          destructive
          title={`Remove ${getValues(`stops.${openSheet.index}.courseName`)}?`}
          message="When you save, any choices and flights that golfers have at this stop go with it."
          confirmLabel="Remove stop"
          onConfirm={() => {
            closeSheet();
            remove(openSheet.index);
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface StopMenuSheetProps {
  index: number;
  stopCount: number;
  onEdit: () => void;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

function StopMenuSheet({
  index,
  stopCount,
  onEdit,
  onMove,
  onRemove,
  onClose,
}: StopMenuSheetProps) {
  const { getValues } = useTourForm();

  return (
    <ActionMenuSheet
      visible
      title={getValues(`stops.${index}.courseName`)}
      onClose={onClose}
      actions={[
        { label: 'Edit stop', icon: 'create', onPress: onEdit },
        {
          label: 'Move earlier',
          description: 'Swaps days with the stop before',
          icon: 'arrow-up',
          disabled: index === 0,
          onPress: () => onMove(index - 1),
        },
        {
          label: 'Move later',
          description: 'Swaps days with the stop after',
          icon: 'arrow-down',
          disabled: index === stopCount - 1,
          onPress: () => onMove(index + 1),
        },
        { label: 'Remove stop', icon: 'trash', destructive: true, onPress: onRemove },
      ]}
    />
  );
}
