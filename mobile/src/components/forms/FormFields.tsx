// react-hook-form bindings. Each subscribes to its own field, so typing re-renders only that field.
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { NumberStepper, type NumberStepperProps } from '../controls/NumberStepper';
import { OptionTiles, type OptionTilesProps } from '../controls/OptionTiles';
import { SwitchRow, type ToggleProps } from '../controls/Toggles';
import { CityField, type CityFieldProps } from './CityField';
import { TextField, type TextFieldProps } from './TextField';

/** Replaces the value and change props of `Props` with a form's `control` and a field `name`. */
type BoundProps<
  Props,
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: Name;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormCityField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<CityFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <CityField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormOptionTiles<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  ...props
}: BoundProps<OptionTilesProps<FieldPathValue<Values, Name>>, Values, Output, Name>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionTiles
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormNumberStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberStepperProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <NumberStepper value={field.value} onChange={field.onChange} {...props} />;
}
