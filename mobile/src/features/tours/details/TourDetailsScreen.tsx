import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  AmountFooter,
  Button,
  CoverScreen,
  Skeleton,
  SkeletonCard,
  SkeletonHeading,
  SkeletonRows,
  Text,
} from '@/components';
import { useGetTourQuery, type TourDetails } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { CancelRegistrationButton } from '../CancelRegistrationButton';
import { renderTourNotFound } from '../TourNotFoundState';
import { getRegistrationPath, hasResumableDraft, hasSubmitted } from '../tourPaths';
import { isTourActive } from '../tourStatus';
import { TourDetailsBody } from './TourDetailsBody';

const SKELETON = (
  <Skeleton>
    <SkeletonHeading />
    <SkeletonRows />
    <SkeletonCard />
  </Skeleton>
);

function renderFooter(tour: TourDetails): ReactNode {
  const onPress = () => router.push(getRegistrationPath(tour));
  if (hasSubmitted(tour)) return <Button label="View tour summary" onPress={onPress} />;
  if (tour.status !== 'open') return null;

  const startLabel = tour.placesLeft === 0 ? 'Join waitlist' : 'Register';
  const label = hasResumableDraft(tour) ? 'Continue' : startLabel;
  return <AmountFooter label="From" amount={tour.startingAmount} action={{ label, onPress }} />;
}

export function TourDetailsScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const { data: tour, ...view } = useQueryView({
    query: useGetTourQuery({ tourId }),
    skeleton: SKELETON,
    renderError: renderTourNotFound,
  });

  return (
    <CoverScreen
      coverSeed={tourId}
      title={tour?.title}
      banner={view.banner}
      footer={tour && renderFooter(tour)}
      onRefresh={view.onRefresh}
    >
      {tour ? (
        <TourDetailsBody tour={tour} registration={hasSubmitted(tour) ? tour.registration : null} />
      ) : (
        view.placeholder
      )}
      {tour?.registration?.status === 'draft' && isTourActive(tour) && (
        <CancelRegistrationButton isDraft tourId={tourId}>
          <Text>Your choices will be deleted, and you will leave any group you joined.</Text>
        </CancelRegistrationButton>
      )}
    </CoverScreen>
  );
}
