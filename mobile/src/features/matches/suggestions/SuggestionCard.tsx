import { View } from 'react-native';

import { Button, Card, IconDisc, Text } from '@/components';
import type { MatchOption } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { MATCH_TYPE_BY_OPTION_KIND, MATCH_TYPE_ICONS } from '../matchTypes';
import { OptionPrice } from '../requests/OptionPrice';
import { describeOption, getOptionTexts } from '../requests/optionTexts';
import { useRequestMutations } from '../requests/useRequestMutations';
import { useMatchAction } from '../useMatchAction';

/** The card shows the effect on the bill, so its button sends the request without a confirmation. */
export function SuggestionCard({ tourId, option }: { tourId: string; option: MatchOption }) {
  const isOnline = useIsOnline();
  const runAction = useMatchAction();
  const { sendRequest } = useRequestMutations();
  const { headline, actionLabel, actionTitle, successMessage } = getOptionTexts(option);
  const { kind, stop, reason } = option;

  return (
    <Card className="grow justify-between">
      <View className="flex-row gap-3">
        <IconDisc icon={MATCH_TYPE_ICONS[MATCH_TYPE_BY_OPTION_KIND[kind]]} />
        <View className="flex-1">
          <Text variant="strong">{headline}</Text>
          <Text variant="secondary">
            {stop ? joinDetails(stop.courseName, reason) : describeOption(option)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <OptionPrice option={option} />
        <Button
          compact
          variant="outline"
          label={actionLabel}
          accessibilityLabel={actionTitle}
          disabled={!isOnline}
          onPress={() =>
            runAction(sendRequest(tourId, option), successMessage, { withHaptic: true })
          }
        />
      </View>
    </Card>
  );
}
