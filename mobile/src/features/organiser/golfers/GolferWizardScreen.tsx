import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components';
import { useGetGolferRegistrationQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { GolferWizard } from './GolferWizard';

export function GolferWizardScreen() {
  const { tourId, userId } = useLocalSearchParams<{ tourId: string; userId: string }>();
  const view = useQueryView({ query: useGetGolferRegistrationQuery({ tourId, userId }) });

  if (!view.data) return <Screen title="Registration">{view.placeholder}</Screen>;
  return <GolferWizard key={view.data.registration.id} {...view.data} queryBanner={view.banner} />;
}
