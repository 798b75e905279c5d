import type { ReactNode } from 'react';
import { useFormContext, useWatch, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { Divider, FormTextField, Text } from '@/components';

import {
  MAX_NOTE_LENGTH,
  type TourForm,
  type TourFormOutput,
  type TourFormValues,
} from './tourFormSchema';

/** The character counter appears from this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;

interface TextInputFieldProps {
  name: FieldPathByValue<TourFormValues, string>;
  label: string;
  hint?: string;
  placeholder?: string;
}

export function useTourForm(): TourForm {
  return useFormContext<TourFormValues, unknown, TourFormOutput>();
}

export function AmountField(props: TextInputFieldProps) {
  const { control } = useTourForm();
  return (
    <FormTextField
      control={control}
      prefix="PKR"
      inputMode="numeric"
      selectTextOnFocus
      {...props}
    />
  );
}

export function NoteField(props: TextInputFieldProps) {
  const { control } = useTourForm();
  const text = useWatch({ control, name: props.name });
  const isNearLimit = text.length >= MAX_NOTE_LENGTH * COUNTER_THRESHOLD;

  return (
    <FormTextField
      control={control}
      multiline
      characterLimit={isNearLimit ? MAX_NOTE_LENGTH : undefined}
      {...props}
    />
  );
}

/** A titled group of fields. `Section` would look like one more field label here. */
export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3 pt-2">
      <Divider />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Puts two fields side by side, or one above the other on a narrow screen. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="grow basis-36">{children[0]}</View>
      <View className="grow basis-36">{children[1]}</View>
    </View>
  );
}
