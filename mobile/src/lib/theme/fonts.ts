import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

/** The argument for `useFonts`. The keys are the font families named in tailwind.config.js. */
export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Nunito_400Regular,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};
