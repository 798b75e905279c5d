import { useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { FormOptionTiles, FormTextField } from '@/components';
import { GENDER_LABELS, toOptions } from '@/lib/formatting';

import type { ProfileFormControl } from './useProfileForm';

const MEMBERSHIP_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

// The decimal keypads have no plus sign, which a plus handicap needs.
const HANDICAP_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function GolferFields({ control }: { control: ProfileFormControl }) {
  const isClubMember = useWatch({ control, name: 'isClubMember' });

  return (
    <View className="gap-5 pt-2">
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormOptionTiles
        control={control}
        name="gender"
        label="Gender"
        options={toOptions(GENDER_LABELS)}
      />
      <FormOptionTiles
        control={control}
        name="isClubMember"
        label="Golf club member"
        options={MEMBERSHIP_OPTIONS}
      />
      {isClubMember && (
        <FormTextField control={control} name="clubName" label="Club name" autoCapitalize="words" />
      )}
      <FormTextField
        control={control}
        name="handicap"
        label="Handicap (optional)"
        hint="Such as 12.4, or +2 for a plus handicap."
        keyboardType={HANDICAP_KEYBOARD}
      />
    </View>
  );
}
