import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatWithPattern } from '@/lib/formatting';

import { Text } from '../primitives/Text';

/** The month above the day of `date`. */
export function DateMarker({ date }: { date: string }) {
  return (
    <View accessible className="min-w-10 items-center pt-0.5">
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {formatWithPattern(date, 'MMM')}
      </Text>
      <Text variant="heading" color="accent">
        {formatWithPattern(date, 'd')}
      </Text>
    </View>
  );
}

interface ItineraryItemProps {
  date: string;
  /** Omits the line that leads to the next item. */
  isLast: boolean;
  children: ReactNode;
}

/** One stop on a timeline. Stack the items in a view without a gap. */
export function ItineraryItem({ date, isLast, children }: ItineraryItemProps) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <DateMarker date={date} />
        {!isLast && <View className="my-1 min-h-3 w-px grow bg-accentBorder" />}
      </View>
      <View className={clsx('flex-1 gap-0.5', !isLast && 'pb-4')}>{children}</View>
    </View>
  );
}
