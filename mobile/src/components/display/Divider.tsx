import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/lib/theme';

export function Divider() {
  return <View className="h-px bg-border" />;
}

export function DiamondDivider() {
  const { primary } = useThemeColors();

  return (
    <View aria-hidden className="flex-row items-center gap-2 self-stretch py-1">
      <View className="h-px flex-1 bg-accentBorder" />
      <Svg width={42} height={12} viewBox="0 0 42 12">
        <Path d="M21 0l6 6-6 6-6-6z" fill={primary} />
        <Path
          d="M6 2.5L9.5 6 6 9.5 2.5 6zM36 2.5L39.5 6 36 9.5 32.5 6z"
          fill="none"
          stroke={primary}
          strokeWidth={1.2}
        />
      </Svg>
      <View className="h-px flex-1 bg-accentBorder" />
    </View>
  );
}
