import { View } from 'react-native';

import {
  Badge,
  Skeleton,
  SkeletonHeading,
  SkeletonRows,
  Text,
  type BadgeProps,
} from '@/components';
import type { TeeSheet } from '@/lib/api/generated';
import { formatCount, formatDate, joinDetails } from '@/lib/formatting';

import { StopChips } from '../StopChips';

interface SheetChipsProps {
  sheets: readonly TeeSheet[];
  sheet: TeeSheet;
  onStopChange: (stopId: string) => void;
}

export function SheetChips({ sheets, sheet, onStopChange }: SheetChipsProps) {
  return (
    <StopChips
      stops={sheets}
      stopIndex={sheets.indexOf(sheet)}
      onChange={(stopIndex) => onStopChange((sheets[stopIndex] ?? sheet).stopId)}
    />
  );
}

export function StopHeading({ sheet, badge }: { sheet: TeeSheet; badge?: BadgeProps }) {
  const unplacedCount = sheet.unplacedPlayers.length;

  return (
    <View className="gap-0.5">
      <Text role="heading" variant="heading">
        {sheet.courseName}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="secondary" className="shrink">
          {joinDetails(
            formatDate(sheet.date),
            sheet.flights.length > 0 && formatCount(sheet.flights.length, 'flight'),
            unplacedCount > 0 && `${unplacedCount} to place`,
          )}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
    </View>
  );
}

export function SheetSkeleton() {
  return (
    <Skeleton>
      <SkeletonHeading />
      <SkeletonRows rowCount={4} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
