import { View } from 'react-native';

import { Card, Text } from '@/components';
import type { SupplierList } from '@/lib/api/generated';

import { CountMeters } from '../dashboard/CountMeters';

export function SupplierTotals({ list, golferCount }: { list: SupplierList; golferCount: number }) {
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {list.title}
        </Text>
        <Text variant="secondary">{list.subtitle}</Text>
      </View>
      <CountMeters counts={list.counts} max={golferCount} />
    </Card>
  );
}
