import { useLocalSearchParams } from 'expo-router';

import { AmountFooter, Banner, CoverScreen, navigateBack, Section } from '@/components';
import { TourDetailsBody } from '@/features/tours/details/TourDetailsBody';
import { OrganiserNotes } from '@/features/tours/notes/ImportantNotesScreen';
import { useGetOrganiserTourQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

/** The golfers' tour screen and important notes. A draft appears as it will once it is published. */
export function TourPreviewScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const { data: tour, ...view } = useQueryView({ query: useGetOrganiserTourQuery({ tourId }) });
  const closeAction = {
    label: 'Close preview',
    variant: 'outline',
    onPress: navigateBack,
  } as const;
  const isDraft = tour?.status === 'draft';

  return (
    <CoverScreen
      coverSeed={tourId}
      title={tour?.title}
      banner={view.banner}
      footer={
        tour && <AmountFooter label="From" amount={tour.startingAmount} action={closeAction} />
      }
      onRefresh={view.onRefresh}
    >
      {tour ? (
        <>
          {isDraft && (
            <Banner icon="eye-outline" message="Golfers will see this once you publish." />
          )}
          <TourDetailsBody tour={isDraft ? { ...tour, status: 'open' } : tour} />
          <Section title="Important notes, before registering">
            <OrganiserNotes notes={tour.importantNotes} />
          </Section>
        </>
      ) : (
        view.placeholder
      )}
    </CoverScreen>
  );
}
