import { View } from 'react-native';

import { OptionTiles } from '@/components';
import { toOptions } from '@/lib/formatting';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectThemePreference, themeSelected } from '@/lib/store/preferencesSlice';

const THEME_OPTIONS = toOptions({ system: 'Auto', light: 'Light', dark: 'Dark' });

export function ThemePicker() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(selectThemePreference);

  return (
    <View className="pt-2">
      <OptionTiles
        label="Appearance"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => dispatch(themeSelected(value))}
      />
    </View>
  );
}
