import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  IconText,
  Section,
  StepProgress,
  Text,
  Touchable,
  TourCover,
  type BadgeProps,
} from '@/components';
import type { TourCard } from '@/lib/api/generated';
import { formatDateRange, formatRelativeDay, joinDetails } from '@/lib/formatting';

import {
  getRegistrationPath,
  hasResumableDraft,
  hasSubmitted,
  REGISTRATION_STEP_COUNT,
} from './tourPaths';
import {
  describeStart,
  getPlacesBadge,
  getRegistrationBadge,
  getTourBadge,
  isTourActive,
} from './tourStatus';

const COVER_HEIGHT = 144;

function getCoverBadge(tour: TourCard): BadgeProps {
  if (tour.registration && hasSubmitted(tour) && isTourActive(tour)) {
    return getRegistrationBadge(tour.registration.status);
  }
  const badge = getTourBadge(tour.status);
  if (tour.status !== 'open') return badge;
  const deadlineText = `closes ${formatRelativeDay(tour.registrationClosesAt)}`;
  return { ...badge, label: joinDetails(badge.label, deadlineText) };
}

/** The countdown for a golfer who has submitted, and the places left for one who still can. */
function TourOutlook({ tour }: { tour: TourCard }) {
  if (hasSubmitted(tour) && isTourActive(tour)) {
    return <IconText icon="time-outline" color="accent" text={describeStart(tour)} />;
  }
  if (tour.status !== 'open' || tour.placesLeft === null) return null;
  return (
    <IconText icon="people-outline" color="accent" text={getPlacesBadge(tour.placesLeft).label} />
  );
}

function DraftProgress({ tour, currentStep }: { tour: TourCard; currentStep: number }) {
  return (
    <View className="flex-row flex-wrap items-center gap-3 px-4 pb-4">
      <View className="grow basis-28 gap-1.5">
        <Text variant="secondary">{`Step ${currentStep} of ${REGISTRATION_STEP_COUNT}`}</Text>
        <StepProgress currentStep={currentStep} stepCount={REGISTRATION_STEP_COUNT} />
      </View>
      <Button compact label="Continue" onPress={() => router.push(getRegistrationPath(tour))} />
    </View>
  );
}

/** Opens the golfer's registration once it is submitted, and the tour's details before that. */
export function TourListCard({ tour }: { tour: TourCard }) {
  const dates = formatDateRange(tour.startDate, tour.endDate, { withYear: !isTourActive(tour) });
  const path = hasSubmitted(tour) ? getRegistrationPath(tour) : (`/tours/${tour.id}` as const);

  return (
    <Card flush>
      <Touchable onPress={() => router.push(path)} className="overflow-hidden rounded-t-card">
        <TourCover seed={tour.id} height={COVER_HEIGHT} />
        <View className="gap-1 p-4">
          <Text variant="heading">{tour.title}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(dates, tour.cities.join(', '))}
          </Text>
          <TourOutlook tour={tour} />
        </View>
        <View className="absolute inset-x-3 top-3">
          <Badge {...getCoverBadge(tour)} />
        </View>
      </Touchable>
      {tour.registration && hasResumableDraft(tour) && (
        <DraftProgress tour={tour} currentStep={tour.registration.currentStep} />
      )}
    </Card>
  );
}

/** A labelled group of cards. Renders nothing when `tours` is empty. */
export function TourSection({ title, tours }: { title: string; tours: TourCard[] }) {
  if (tours.length === 0) return null;

  return (
    <Section title={title}>
      {tours.map((tour) => (
        <TourListCard key={tour.id} tour={tour} />
      ))}
    </Section>
  );
}
