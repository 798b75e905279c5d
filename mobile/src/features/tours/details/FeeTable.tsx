import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Divider, Text, type TextVariant } from '@/components';
import type { Stop } from '@/lib/api/generated';
import { formatFee, formatNumber } from '@/lib/formatting';

const COLUMN_TITLES = ['9 holes', '18 holes', 'Cart'];
const COLUMNS_WIDTH = 196;

/** The fee columns. They move under the course name when the row is too narrow for both. */
function FeeColumns({ cells, variant }: { cells: string[]; variant: TextVariant }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="ml-auto max-w-full flex-row" style={{ width: COLUMNS_WIDTH * fontScale }}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-right"
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function FeeRow({ stop }: { stop: Stop }) {
  const fees = [stop.fee9, stop.fee18, stop.cartFee];
  const spokenFees = fees.map((fee, index) => `${COLUMN_TITLES[index]} ${formatFee(fee)}`);

  return (
    <View
      accessible
      role="group"
      aria-label={`${stop.courseName}: ${spokenFees.join(', ')}`}
      className="flex-row flex-wrap items-center gap-y-1"
    >
      <Text variant="secondary" color="text" className="shrink grow basis-28">
        {stop.courseName}
      </Text>
      <FeeColumns
        variant="secondaryStrong"
        cells={fees.map((fee) => (fee === 0 ? 'Free' : formatNumber(fee)))}
      />
    </View>
  );
}

export function FeeTable({ stops }: { stops: Stop[] }) {
  return (
    <Card>
      <View aria-hidden>
        <FeeColumns variant="caption" cells={COLUMN_TITLES} />
      </View>
      {stops.map((stop) => (
        <Fragment key={stop.id}>
          <Divider />
          <FeeRow stop={stop} />
        </Fragment>
      ))}
    </Card>
  );
}
