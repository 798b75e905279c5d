import type { ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCardItem } from '../display/Card';
import {
  ScreenFrame,
  useRefreshControl,
  type RefreshProps,
  type ScreenFrameProps,
} from './ScreenFrame';

export interface ListScreenProps<Item>
  extends ScreenFrameProps, RefreshProps, Pick<FlatListProps<Item>, 'onEndReached'> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Draws the items as the rows of one card instead of as separate blocks. */
  joined?: boolean;
  /** Scrolls with the list, above the items. */
  listHeader?: ReactNode;
  /** Scrolls with the list, below the items. */
  listFooter?: ReactNode;
  /** Shown instead of the items when there are none. */
  emptyState?: ReactNode;
}

/** A screen whose body is a virtualised list. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  joined = false,
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  function renderCell({ item, index }: { item: Item; index: number }) {
    const content = renderItem(item, index);
    if (!joined) return <View className="gap-3 px-gutter pb-3">{content}</View>;
    return (
      <View className="px-gutter">
        <ListCardItem index={index} itemCount={items.length}>
          {content}
        </ListCardItem>
      </View>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderCell}
        ListHeaderComponent={
          <View className="pt-2">
            {!!listHeader && <View className="gap-3 px-gutter pb-3">{listHeader}</View>}
          </View>
        }
        ListEmptyComponent={<View className="px-gutter">{emptyState}</View>}
        ListFooterComponent={<View className="gap-3 px-gutter py-3">{listFooter}</View>}
        onEndReached={onEndReached}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: frameProps.footer ? 0 : insets.bottom }}
      />
    </ScreenFrame>
  );
}
