import { skipToken } from '@reduxjs/toolkit/query';

import { Banner, IconText, Skeleton, SkeletonRows } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useGetCarQuoteQuery } from '@/lib/api/generated';
import { amountSchema, formatMoney } from '@/lib/formatting';
import { useFreshQuery } from '@/lib/query/useFreshQuery';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { BillEffectCard } from '../BillEffect';

interface CarQuoteCardProps {
  tourId: string;
  seatsTotal: number;
  totalCostText: string;
}

/** The server's calculation of what the car in the form does to the driver's bill. */
export function CarQuoteCard({ tourId, seatsTotal, totalCostText }: CarQuoteCardProps) {
  const totalCost = amountSchema.safeParse(useDebouncedValue(totalCostText)).data;
  const { currentData: quote, error } = useFreshQuery(
    useGetCarQuoteQuery(totalCost === undefined ? skipToken : { tourId, seatsTotal, totalCost }),
  );

  if (totalCost === undefined) {
    return <Banner tone="neutral" message="Enter the total cost to see what each of you pays." />;
  }
  if (quote) {
    return (
      <BillEffectCard subject="Your transport" effect={quote.billEffect}>
        <IconText
          icon="people-outline"
          text={`${formatMoney(quote.fullCarShareAmount)} each when every seat is taken`}
        />
      </BillEffectCard>
    );
  }
  if (error) {
    return <Banner title="Your share is not available" message={toRequestError(error).message} />;
  }
  return (
    <Skeleton>
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );
}
