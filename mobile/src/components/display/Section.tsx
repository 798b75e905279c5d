import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionLabel({ title, action }: SectionLabelProps) {
  // A long action wraps under the title at large font scales.
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-4 pt-2">
      <Text role="heading" variant="label" className="grow basis-28">
        {title}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          containerClassName="-my-3.5 max-w-full"
          className="min-h-touch min-w-touch items-end justify-center"
        >
          <Text variant="secondaryStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...labelProps }: SectionLabelProps & { children: ReactNode }) {
  return (
    <View className="gap-3">
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}
