import { View } from 'react-native';

import { Text } from '@/components';
import type { Player } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';

import { describeHandicap } from '../descriptions';

export function describePlayer({ golfer, holes }: Player): string {
  return joinDetails(describeHandicap(golfer), `${holes} holes`);
}

export function PlayerList({ players }: { players: readonly Player[] }) {
  return (
    <View className="gap-1.5">
      {players.map((player) => (
        <View
          accessible
          key={player.golfer.id}
          className="flex-row flex-wrap justify-between gap-x-3"
        >
          <Text variant="secondaryStrong" className="shrink">
            {player.golfer.name}
          </Text>
          <Text variant="secondary">{describePlayer(player)}</Text>
        </View>
      ))}
    </View>
  );
}
