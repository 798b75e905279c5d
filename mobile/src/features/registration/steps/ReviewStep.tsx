import { ListCard, ListRow, ScreenHeading, Section } from '@/components';
import { InvoiceCard } from '@/features/invoice/InvoiceCard';
import type { Invoice, StopChoice } from '@/lib/api/generated';
import {
  formatCount,
  joinDetails,
  ROOM_TYPE_LABELS,
  TRANSPORT_MODE_LABELS,
} from '@/lib/formatting';

import { STEPS } from './stepRules';
import type { StepProps } from './types';

const NOT_CHOSEN = 'Not chosen yet';

interface ReviewStepProps extends Pick<StepProps, 'tour' | 'choices'> {
  title: string;
  invoice: Invoice;
  /** Says why `invoice` does not match `choices` yet. */
  invoiceNote?: string;
  onStepSelect: (step: number) => void;
}

function describeRounds(stopChoices: StopChoice[]): string {
  const holeCount = stopChoices.reduce((sum, choice) => sum + choice.holes, 0);
  return joinDetails(formatCount(stopChoices.length, 'round'), `${holeCount} holes`);
}

export function ReviewStep({
  title,
  tour,
  choices,
  invoice,
  invoiceNote,
  onStepSelect,
}: ReviewStepProps) {
  const { departureCity, transportMode, roomType, stopChoices } = choices;

  return (
    <>
      <ScreenHeading title={title} subtitle={tour.title} />
      <InvoiceCard invoice={invoice} totalNote={invoiceNote} />
      <Section title="Choices">
        <ListCard>
          <ListRow
            icon="car-sport"
            title="Travel"
            subtitle={joinDetails(
              departureCity && `From ${departureCity}`,
              transportMode ? TRANSPORT_MODE_LABELS[transportMode] : NOT_CHOSEN,
            )}
            onPress={() => onStepSelect(STEPS.travel)}
          />
          <ListRow
            icon="golf"
            title="Golf"
            subtitle={describeRounds(stopChoices)}
            onPress={() => onStepSelect(STEPS.play)}
          />
          <ListRow
            icon="bed"
            title="Accommodation"
            subtitle={roomType ? ROOM_TYPE_LABELS[roomType] : NOT_CHOSEN}
            onPress={() => onStepSelect(STEPS.room)}
          />
        </ListCard>
      </Section>
    </>
  );
}
