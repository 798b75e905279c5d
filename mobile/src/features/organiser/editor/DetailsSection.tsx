import { FormTextField, ScreenHeading } from '@/components';

import { NoteField, useTourForm } from './fields';

export function DetailsSection() {
  const { control } = useTourForm();

  return (
    <>
      <ScreenHeading title="About the tour" subtitle="Only the name is needed to start." />
      <FormTextField
        control={control}
        name="title"
        label="Tour name"
        placeholder="Margalla Spring Tour"
        autoCapitalize="words"
      />
      <NoteField
        name="description"
        label="Description"
        placeholder="What makes this tour special"
      />
      <NoteField
        name="importantNotes"
        label="Important notes"
        placeholder="Dress code, ID for the gate, refund terms"
        hint="Every golfer confirms these before registering. Put each on its own line."
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label="Contact number"
        placeholder="0300 1234567"
        hint="Golfers call or WhatsApp this mobile number with questions."
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
