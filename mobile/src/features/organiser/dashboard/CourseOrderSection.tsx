import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, Section, Text } from '@/components';
import type { CourseOrder } from '@/lib/api/generated';
import { formatCount, formatDate, joinDetails } from '@/lib/formatting';

import { StopChips } from '../StopChips';
import { CountMeters } from './CountMeters';

export function CourseOrderSection({ tourId, orders }: { tourId: string; orders: CourseOrder[] }) {
  const [stopIndex, setStopIndex] = useState(0);
  const order = orders[stopIndex] ?? orders[0];
  if (!order) return null;

  const openSupplierList = () =>
    router.push(`/organiser/tours/${tourId}/suppliers?stopIndex=${stopIndex}`);

  return (
    <Section title="Course order" action={{ label: 'Full list', onPress: openSupplierList }}>
      <StopChips
        stops={orders.map(({ stop }) => stop)}
        stopIndex={stopIndex}
        onChange={setStopIndex}
      />
      <Card>
        <View>
          <Text variant="heading">{order.stop.courseName}</Text>
          <Text variant="secondary">
            {joinDetails(formatDate(order.stop.date), formatCount(order.golferCount, 'golfer'))}
          </Text>
        </View>
        <CountMeters counts={order.counts} max={order.golferCount} />
      </Card>
    </Section>
  );
}
