import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '@/components';

import { joinBanners, useQueryView, type QueryViewOptions } from './useQueryView';

interface QueryScreenProps<Data>
  extends QueryViewOptions<Data>, Omit<ScreenProps, 'children' | 'footer' | 'onRefresh'> {
  /** Shown above the content in every state, such as a tab's heading. */
  heading?: ReactNode;
  renderFooter?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** A scrolling screen for one query, with its loading, error, offline and refresh states. */
export function QueryScreen<Data>({
  query,
  skeleton,
  renderError,
  keepPreviousData,
  heading,
  banner,
  renderFooter,
  children,
  ...screenProps
}: QueryScreenProps<Data>) {
  const view = useQueryView({ query, skeleton, renderError, keepPreviousData });

  return (
    <Screen
      banner={joinBanners(view.banner, banner)}
      footer={view.data !== undefined && renderFooter?.(view.data)}
      onRefresh={view.onRefresh}
      {...screenProps}
    >
      {heading}
      {view.data === undefined ? view.placeholder : children(view.data)}
    </Screen>
  );
}
