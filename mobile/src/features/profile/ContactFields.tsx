import { View } from 'react-native';

import { DiamondDivider, FormTextField, Text } from '@/components';

import type { ProfileFormControl } from './useProfileForm';

export function ContactFields({ control }: { control: ProfileFormControl }) {
  return (
    <View className="gap-5 pt-3">
      <DiamondDivider />
      <View className="gap-1">
        <Text role="heading" variant="heading">
          Contact details
        </Text>
        <Text variant="secondary">All optional. Only tour organisers can see them.</Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="emergencyContactName"
        label="Emergency contact’s name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="emergencyContactPhone"
        label="Emergency contact’s mobile"
        placeholder="0300 1234567"
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </View>
  );
}
