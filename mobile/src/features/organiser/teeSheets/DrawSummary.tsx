import { Banner, Card, Divider, StatRow, Text } from '@/components';
import type { DrawPreview } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatting';

export function DrawSummary({ preview }: { preview: DrawPreview }) {
  const { placedGolferCount, movedGolferCount, result } = preview;
  const flightCount = result.sheets.flatMap((sheet) => sheet.flights).length;
  const { repeatedPairCount } = result;

  return (
    <>
      <Card highlighted>
        <StatRow
          stats={[
            { label: 'Placed', value: placedGolferCount },
            { label: flightCount === 1 ? 'Flight' : 'Flights', value: flightCount },
            { label: repeatedPairCount === 1 ? 'Repeat' : 'Repeats', value: repeatedPairCount },
          ]}
        />
        <Divider />
        <Text variant="secondary" className="text-center">
          {repeatedPairCount === 0
            ? 'No two golfers are drawn together twice.'
            : `${formatCount(repeatedPairCount, 'pair')} of golfers will play together more than once.`}{' '}
          Nobody is told until you apply the draw.
        </Text>
      </Card>
      {movedGolferCount > 0 && (
        <Banner
          icon="swap-vertical"
          message={`${formatCount(movedGolferCount, 'golfer')} will change flight so that nobody plays alone.`}
        />
      )}
    </>
  );
}
