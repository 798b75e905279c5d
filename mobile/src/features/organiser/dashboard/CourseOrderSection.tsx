import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, FilterChips, Section, Text } from '@/components';
import type { CourseOrder } from '@/lib/api/generated';
import { formatCount, formatDate, joinDetails } from '@/lib/formatting';

import { CountMeters } from './CountMeters';

export function CourseOrderSection({ tourId, orders }: { tourId: string; orders: CourseOrder[] }) {
  const [stopIndex, setStopIndex] = useState(0);
  const order = orders[stopIndex] ?? orders[0];
  if (!order) return null;

  const openSupplierList = () =>
    router.push(`/organiser/tours/${tourId}/suppliers?stopIndex=${stopIndex}`);

  return (
    <Section title="Course order" action={{ label: 'Full list', onPress: openSupplierList }}>
      {orders.length > 1 && (
        <FilterChips
          label="Stop"
          options={orders.map(({ stop }, index) => ({
            value: index,
            label: formatDate(stop.date),
          }))}
          value={stopIndex}
          onChange={setStopIndex}
        />
      )}
      <Card>
        <View>
          <Text variant="heading">{order.stop.courseName}</Text>
          <Text variant="secondary">
            {joinDetails(order.stop.city, formatCount(order.golferCount, 'golfer'))}
          </Text>
        </View>
        <CountMeters counts={order.counts} max={order.golferCount} />
      </Card>
    </Section>
  );
}
