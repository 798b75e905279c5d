import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Button, CityField, FormSwitchRow, FormTextField, PickerField, Sheet } from '@/components';

import type { Course } from './courses';
import { CourseSheet } from './CourseSheet';
import { DateTimeField } from '../DateTimeField';
import { AmountField, FieldPair, useTourForm } from './fields';

interface StopSheetProps {
  index: number;
  onClose: () => void;
}

/** Edits the stop directly in the tour's form, so closing the sheet loses nothing. */
export function StopSheet({ index, onClose }: StopSheetProps) {
  const { control, trigger } = useTourForm();
  const path = `stops.${index}` as const;
  const isLunchIncluded = useWatch({ control, name: `${path}.lunchIncluded` });

  async function closeIfValid(): Promise<void> {
    if (await trigger(path, { shouldFocus: true })) onClose();
  }

  return (
    <Sheet
      visible
      fullHeight
      title={`Stop ${index + 1}`}
      footer={<Button label="Done" onPress={closeIfValid} />}
      onClose={onClose}
    >
      <VenueFields index={index} />
      <FieldPair>
        <AmountField name={`${path}.fee18`} label="18-hole fee" />
        <AmountField name={`${path}.fee9`} label="9-hole fee" />
      </FieldPair>
      <AmountField
        name={`${path}.cartFee`}
        label="Cart fee"
        placeholder="0"
        hint="A trolley is always free."
      />
      <FormSwitchRow control={control} name={`${path}.lunchIncluded`} label="Lunch included" />
      {isLunchIncluded && (
        <FormTextField
          control={control}
          name={`${path}.lunchNote`}
          label="Lunch note"
          placeholder="Buffet at the clubhouse, 1 pm"
        />
      )}
      <FormTextField
        control={control}
        name={`${path}.hotelName`}
        label="Hotel"
        hint="Where golfers stay that night, if anywhere."
        autoCapitalize="words"
      />
    </Sheet>
  );
}

function VenueFields({ index }: { index: number }) {
  const { control, getValues } = useTourForm();
  const courseName = useController({ control, name: `stops.${index}.courseName` });
  const city = useController({ control, name: `stops.${index}.city` });
  const date = useController({ control, name: `stops.${index}.date` });
  const [isCourseSheetVisible, setIsCourseSheetVisible] = useState(false);

  function selectCourse(course: Course): void {
    courseName.field.onChange(course.name);
    if (course.city) city.field.onChange(course.city);
  }

  return (
    <>
      <PickerField
        label="Course"
        icon="golf-outline"
        placeholder="Choose a course"
        value={courseName.field.value}
        error={courseName.fieldState.error?.message}
        onPress={() => setIsCourseSheetVisible(true)}
      />
      <CourseSheet
        visible={isCourseSheetVisible}
        selectedName={courseName.field.value}
        onSelect={selectCourse}
        onClose={() => setIsCourseSheetVisible(false)}
      />
      <CityField
        label="City"
        value={city.field.value}
        error={city.fieldState.error?.message}
        onChange={city.field.onChange}
      />
      <DateTimeField
        mode="date"
        label="Day of play"
        value={date.field.value}
        minimumDate={getValues('startDate')}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
    </>
  );
}
