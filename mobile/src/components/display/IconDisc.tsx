import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { TONES, type Tone } from '../primitives/tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({ icon, tone = 'accent', large = false }: IconDiscProps) {
  const { color, backgroundClass } = TONES[tone];

  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        large ? 'h-20 w-20' : 'h-10 w-10',
        backgroundClass,
      )}
    >
      <Icon name={icon} size={large ? 36 : 20} color={color} />
    </View>
  );
}
