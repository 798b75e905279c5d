import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Divider, IconText, ListRow } from '@/components';
import type { MatchOption } from '@/lib/api/generated';
import { getFirstName, joinDetails } from '@/lib/formatting';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { describeHandicap } from '../descriptions';
import { PlayerList } from '../flights/PlayerList';
import { GolferHeading } from './GolferHeading';
import { OptionPrice } from './OptionPrice';
import { describeOption, getOptionTexts } from './optionTexts';
import { SendRequestSheet } from './SendRequestSheet';

/** Whether `option` is one golfer, drawn as a row. Cars and flights are drawn as cards. */
export function isGolferOption({ kind }: MatchOption): boolean {
  return kind !== 'car' && kind !== 'flight';
}

interface OptionProps {
  tourId: string;
  option: MatchOption;
}

function SendRequestButton({ tourId, option }: OptionProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { actionLabel, actionTitle } = getOptionTexts(option);

  return (
    <>
      <Button
        compact
        variant="outline"
        label={actionLabel}
        accessibilityLabel={actionTitle}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SendRequestSheet tourId={tourId} option={option} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

export function OptionItem({ tourId, option }: OptionProps) {
  const { kind, golfer, reason, note, players } = option;
  const button = <SendRequestButton tourId={tourId} option={option} />;

  if (isGolferOption(option)) {
    return (
      <ListRow
        title={golfer.name}
        subtitle={joinDetails(kind === 'flightSeeker' && describeHandicap(golfer), reason)}
        avatarName={golfer.name}
        action={button}
      />
    );
  }
  return (
    <Card>
      <GolferHeading
        name={golfer.name}
        title={kind === 'flight' ? `${getFirstName(golfer.name)}’s flight` : golfer.name}
        details={describeOption(option)}
      />
      {!!note && <IconText icon="chatbubble-ellipses-outline" text={note} />}
      {players.length > 0 && <PlayerList players={players} />}
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <OptionPrice option={option} />
        {button}
      </View>
    </Card>
  );
}
