import { Card, IconText } from '@/components';
import type { MatchOption } from '@/lib/api/generated';
import { getFirstName } from '@/lib/formatting';

import { BillEffectCard } from '../BillEffect';
import { describeGolfer, describeStop } from '../descriptions';
import { PlayerList } from '../flights/PlayerList';
import { MatchActionSheet } from '../MatchActionSheet';
import { GolferHeading } from './GolferHeading';
import { describeOption, getOptionTexts } from './optionTexts';
import { useRequestMutations } from './useRequestMutations';

interface SendRequestSheetProps {
  tourId: string;
  option: MatchOption;
  onClose: () => void;
}

export function SendRequestSheet({ tourId, option, onClose }: SendRequestSheetProps) {
  const { sendRequest } = useRequestMutations();
  const { golfer, stop, note, players, billEffect } = option;
  const texts = getOptionTexts(option);
  const firstName = getFirstName(golfer.name);

  return (
    <MatchActionSheet
      title={texts.actionTitle}
      message={
        billEffect
          ? `Your bill changes only when ${firstName} accepts. You can then call each other.`
          : `We will tell you when ${firstName} answers. Your bill stays the same.`
      }
      confirmLabel={texts.confirmLabel}
      successMessage={texts.successMessage}
      onConfirm={() => sendRequest(tourId, option)}
      onClose={onClose}
    >
      {billEffect && <BillEffectCard subject={texts.billSubject} effect={billEffect} />}
      <Card>
        <GolferHeading name={golfer.name} details={describeGolfer(golfer)} />
        <IconText icon="sparkles-outline" text={describeOption(option)} />
        {stop && <IconText icon="golf-outline" text={describeStop(stop)} />}
        {!!note && <IconText icon="chatbubble-ellipses-outline" text={note} />}
        {players.length > 0 && <PlayerList players={players} />}
      </Card>
    </MatchActionSheet>
  );
}
