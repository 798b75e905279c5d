import { ListScreen, type ListScreenProps } from '@/components';

import { joinBanners, useQueryView, type QueryViewOptions } from './useQueryView';

interface QueryListScreenProps<Data, Item>
  extends QueryViewOptions<Data>, Omit<ListScreenProps<Item>, 'items' | 'onRefresh'> {
  getItems: (data: Data) => readonly Item[];
}

/** A virtualised list for one query. `listHeader` stays through its loading and error states. */
export function QueryListScreen<Data, Item>({
  query,
  skeleton,
  renderError,
  keepPreviousData,
  getItems,
  banner,
  emptyState,
  ...listProps
}: QueryListScreenProps<Data, Item>) {
  const view = useQueryView({ query, skeleton, renderError, keepPreviousData });

  return (
    <ListScreen
      items={view.data === undefined ? [] : getItems(view.data)}
      emptyState={view.data === undefined ? view.placeholder : emptyState}
      banner={joinBanners(view.banner, banner)}
      onRefresh={view.onRefresh}
      {...listProps}
    />
  );
}
