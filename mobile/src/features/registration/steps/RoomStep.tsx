import { View } from 'react-native';

import { Banner, FieldError, OptionCard, ScreenHeading } from '@/components';
import type { RoomType } from '@/lib/api/generated';
import { formatFee, formatMoney, ROOM_TYPE_LABELS } from '@/lib/formatting';

import type { StepProps } from './types';

export function RoomStep({
  tour,
  choices,
  onChange,
  errors,
  disabled,
  arrangements,
  golferName,
}: StepProps) {
  const roomMate = arrangements?.room?.roomMate.golfer;

  function getOptionProps(roomType: RoomType) {
    const selected = choices.roomType === roomType;
    return {
      title: ROOM_TYPE_LABELS[roomType],
      selected,
      disabled,
      onPress: () => !selected && onChange({ roomType }),
    };
  }

  return (
    <>
      <ScreenHeading
        title={golferName ? `Choose a room for ${golferName}` : 'Choose your room'}
        subtitle={tour.accommodationNote}
      />
      <View role="radiogroup" aria-label="Room" className="gap-2">
        <FieldError message={errors?.roomType} />
        <OptionCard
          icon="bed"
          description="A private room for the whole tour"
          detail={formatFee(tour.singleRoomFee)}
          {...getOptionProps('single')}
        />
        <OptionCard
          icon="people"
          description={roomMate ? `With ${roomMate.name}` : 'Two golfers, each at the shared rate'}
          detail={`${formatMoney(tour.sharedRoomFee)} each`}
          {...getOptionProps('shared')}
        />
        {choices.roomType === 'shared' && !roomMate && (
          <Banner
            message={`This lists ${golferName ?? 'you'} in Match & Connect once registered. The single rate applies until a room-mate accepts.`}
          />
        )}
      </View>
    </>
  );
}
