import { openSettings } from 'expo-linking';

import { Banner } from '@/components';
import { pushBannerDismissed, selectIsPushBannerVisible } from '@/lib/push/pushSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

/** Shown while there is no push token. A build without a push vendor has no setting to offer. */
export function PushBanner() {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectIsPushBannerVisible);
  if (!isVisible) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title="Push alerts are off"
      message="Every update still appears here. If your phone’s settings offer notifications for Karwan, allow them there."
      action={{ label: 'Open settings', onPress: () => openSettings() }}
      onDismiss={() => dispatch(pushBannerDismissed())}
    />
  );
}
