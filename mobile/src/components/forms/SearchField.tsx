import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'icon' | 'trailing'> {
  onChangeText: (text: string) => void;
}

/** A text field with a clear button, whose `label` is also its placeholder. */
export function SearchField(props: SearchFieldProps) {
  const clearButton = (
    <View className="-mr-3">
      <IconButton
        plain
        icon="close-circle"
        label="Clear search"
        onPress={() => props.onChangeText('')}
      />
    </View>
  );

  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
