import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  IconText,
  StepProgress,
  Text,
  Touchable,
  TourCover,
  type BadgeProps,
} from '@/components';
import type { TourCard } from '@/lib/api/generated';
import { formatDateRange, formatRelativeDay, joinDetails } from '@/lib/formatting';
import { useAppSelector } from '@/lib/store/hooks';
import { selectUnsyncedChanges } from '@/lib/sync/selectors';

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
const THUMBNAIL_SIZE = 64;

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

function DraftProgress({ tour, savedStep }: { tour: TourCard; savedStep: number }) {
  const currentStep = useAppSelector(
    (state) => selectUnsyncedChanges(state, tour.id).currentStep ?? savedStep,
  );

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

function formatDates(tour: TourCard): string {
  return formatDateRange(tour.startDate, tour.endDate, { withYear: !isTourActive(tour) });
}

function CoverContent({ tour }: { tour: TourCard }) {
  return (
    <>
      <TourCover seed={tour.id} height={COVER_HEIGHT} />
      <View className="gap-1 p-4">
        <Text variant="heading">{tour.title}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(formatDates(tour), tour.cities.join(', '))}
        </Text>
        <TourOutlook tour={tour} />
      </View>
      <View className="absolute inset-x-3 top-3">
        <Badge {...getCoverBadge(tour)} />
      </View>
    </>
  );
}

function CompactContent({ tour }: { tour: TourCard }) {
  return (
    <View className="flex-row items-center gap-3 p-4">
      <View className="overflow-hidden rounded-control" style={{ width: THUMBNAIL_SIZE }}>
        <TourCover seed={tour.id} height={THUMBNAIL_SIZE} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="strong" numberOfLines={2}>
          {tour.title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(formatDates(tour), tour.cities.join(', '))}
        </Text>
        <Badge {...getCoverBadge(tour)} />
      </View>
    </View>
  );
}

interface TourListCardProps {
  tour: TourCard;
  /** Shrinks the cover to a thumbnail. */
  compact?: boolean;
}

/** Opens the golfer's registration once it is submitted, and the tour's details before that. */
export function TourListCard({ tour, compact = false }: TourListCardProps) {
  const path = hasSubmitted(tour) ? getRegistrationPath(tour) : (`/tours/${tour.id}` as const);

  return (
    <Card flush>
      <Touchable onPress={() => router.push(path)} className="overflow-hidden rounded-t-card">
        {compact ? <CompactContent tour={tour} /> : <CoverContent tour={tour} />}
      </Touchable>
      {tour.registration && hasResumableDraft(tour) && (
        <DraftProgress tour={tour} savedStep={tour.registration.currentStep} />
      )}
    </Card>
  );
}
