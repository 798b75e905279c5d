import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { useThemeColors, type ColorToken } from '@/lib/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColors()[color]} />;
}
