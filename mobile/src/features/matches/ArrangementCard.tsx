import { Children, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  ActionMenuSheet,
  AvatarStack,
  Card,
  Divider,
  IconButton,
  IconText,
  Text,
  type MenuAction,
} from '@/components';
import { formatMoney } from '@/lib/formatting';

function ArrangementMenu({ title, actions }: { title: string; actions: readonly MenuAction[] }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="-mr-2 -mt-3 -mb-1">
      <IconButton plain icon="ellipsis-horizontal" label={title} onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

interface ArrangementCardProps {
  title: string;
  subtitle: string;
  names: readonly string[];
  emptySlotCount?: number;
  /** What each golfer pays. */
  shareAmount?: number;
  note?: string;
  menu?: { title: string; actions: readonly MenuAction[] };
  /** One row per golfer. */
  children?: ReactNode;
}

/** An accepted car, flight or room, with the golfers in it. */
export function ArrangementCard({
  title,
  subtitle,
  names,
  emptySlotCount,
  shareAmount,
  note,
  menu,
  children,
}: ArrangementCardProps) {
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View>
          <View className="flex-row items-start gap-2">
            <Text variant="heading" className="flex-1">
              {title}
            </Text>
            {menu && <ArrangementMenu {...menu} />}
          </View>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AvatarStack names={names} emptySlotCount={emptySlotCount} />
          {shareAmount !== undefined && (
            <View accessible className="ml-auto items-end">
              <Text variant="strong">{formatMoney(shareAmount)}</Text>
              <Text variant="secondary">{names.length > 1 ? 'each' : 'until someone joins'}</Text>
            </View>
          )}
        </View>
        {!!note && <IconText icon="chatbubble-ellipses-outline" text={note} />}
      </View>
      {Children.map(
        children,
        (row) =>
          row && (
            <View className="px-4">
              <Divider />
              {row}
            </View>
          ),
      )}
    </Card>
  );
}
