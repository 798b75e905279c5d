import { View } from 'react-native';

import {
  Banner,
  Button,
  FooterNote,
  navigateBack,
  playSuccessHaptic,
  useToast,
} from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useApplyDrawMutation, type DrawPreview } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { useStoreSheets } from './useStoreSheets';

export function DrawFooter({ tourId, preview }: { tourId: string; preview: DrawPreview }) {
  const [applyDraw, { error, isLoading }] = useApplyDrawMutation();
  const storeSheets = useStoreSheets(tourId);
  const showToast = useToast();
  const isOnline = useIsOnline();

  async function applyPreview() {
    const body = { seed: preview.seed, fingerprint: preview.fingerprint };
    const { data } = await applyDraw({ tourId, body });
    if (!data) return;
    storeSheets(data);
    navigateBack();
    playSuccessHaptic();
    showToast('Flights drawn. The golfers have been told.', 'success');
  }

  return (
    <>
      {error && <Banner tone="danger" message={toRequestError(error).message} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="outline"
          className="grow"
          disabled={isLoading}
          onPress={navigateBack}
        />
        <Button label="Apply draw" className="grow" disabled={!isOnline} onPress={applyPreview} />
      </View>
      {!isOnline && <FooterNote text="Reconnect to apply the draw." />}
    </>
  );
}
