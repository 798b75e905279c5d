import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components';
import { useGetOrganiserTourQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { SECTION_NAMES } from './sections';
import { TourEditorForm } from './TourEditorForm';

export function EditTourScreen() {
  const { tourId, section } = useLocalSearchParams<{ tourId: string; section?: string }>();
  const { data: tour, placeholder } = useQueryView({ query: useGetOrganiserTourQuery({ tourId }) });

  if (!tour) return <Screen title="Edit tour">{placeholder}</Screen>;
  return (
    <TourEditorForm
      initialTour={tour}
      initialSection={SECTION_NAMES.find((name) => name === section)}
    />
  );
}
