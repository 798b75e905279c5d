import { useController } from 'react-hook-form';

import { FormTextField, ScreenHeading } from '@/components';
import { formatIsoDate, formatWithPattern } from '@/lib/formatting';

import { DateTimeField } from '../DateTimeField';
import { FieldGroup, useTourForm } from './fields';
import { buildDeadline, DEFAULT_DEADLINE_TIME, suggestDeadline, suggestEndDate } from './prefill';
import { StopDatesNotice } from './StopDatesNotice';

export function DatesSection() {
  const { control } = useTourForm();
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const deadline = useController({ control, name: 'registrationClosesAt' });
  const deadlineDate = deadline.field.value && formatIsoDate(deadline.field.value);
  const deadlineTime = deadline.field.value
    ? formatWithPattern(deadline.field.value, 'HH:mm')
    : DEFAULT_DEADLINE_TIME;

  function changeStartDate(startDate: string): void {
    const previous = { startDate: start.field.value, endDate: end.field.value };
    start.field.onChange(startDate);
    if (previous.endDate < startDate) end.field.onChange(suggestEndDate(startDate, previous));
    if (!deadlineDate || deadlineDate > startDate)
      deadline.field.onChange(suggestDeadline(startDate));
  }

  return (
    <>
      <ScreenHeading title="Dates" subtitle="Choose the first day, then adjust the rest." />
      <DateTimeField
        mode="date"
        label="First day"
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStartDate}
      />
      <DateTimeField
        mode="date"
        label="Last day"
        value={end.field.value}
        minimumDate={start.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
      <StopDatesNotice />
      <FieldGroup title="Registration">
        <DateTimeField
          mode="date"
          label="Closes on"
          value={deadlineDate}
          error={deadline.fieldState.error?.message}
          onChange={(date) => deadline.field.onChange(buildDeadline(date, deadlineTime))}
        />
        <DateTimeField
          mode="time"
          label="Closes at"
          value={deadlineTime}
          hint="Pakistan time. Choices can change until then."
          disabled={!deadlineDate}
          onChange={(time) => deadline.field.onChange(buildDeadline(deadlineDate, time))}
        />
        <FormTextField
          control={control}
          name="capacity"
          label="Number of places"
          placeholder="No limit"
          hint="Once these are taken, golfers join a waitlist."
          inputMode="numeric"
        />
      </FieldGroup>
    </>
  );
}
