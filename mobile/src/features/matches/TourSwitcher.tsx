import { router } from 'expo-router';
import { useState } from 'react';

import { CountBadge, Icon, OptionCard, Sheet, Text, Touchable } from '@/components';
import type { RequestReference, TourCard } from '@/lib/api/generated';
import { formatCount, formatDateRange, joinDetails } from '@/lib/formatting';

interface TourSwitcherProps {
  tours: readonly TourCard[];
  selectedTour: TourCard;
  pendingRequests: readonly RequestReference[];
}

export function TourSwitcher({ tours, selectedTour, pendingRequests }: TourSwitcherProps) {
  const [isOpen, setIsOpen] = useState(false);
  const otherRequestCount = pendingRequests.filter(
    ({ tourId }) => tourId !== selectedTour.id,
  ).length;
  const title = (
    <Text variant="strong" color="accent" className="shrink">
      {selectedTour.title}
    </Text>
  );
  if (tours.length === 1) return title;

  function describeRequests(tour: TourCard): string | undefined {
    const requestCount = pendingRequests.filter(({ tourId }) => tourId === tour.id).length;
    return requestCount > 0 ? `${formatCount(requestCount, 'request')} waiting` : undefined;
  }

  function selectTour(tour: TourCard): void {
    setIsOpen(false);
    router.setParams({ tourId: tour.id, stopId: undefined });
  }

  return (
    <>
      <Touchable
        aria-label={joinDetails(
          selectedTour.title,
          'Change tour',
          otherRequestCount > 0 && `${otherRequestCount} waiting on other tours`,
        )}
        containerClassName="-my-2.5 max-w-full self-start"
        className="min-h-touch flex-row items-center gap-1.5"
        onPress={() => setIsOpen(true)}
      >
        {title}
        <Icon name="chevron-down" size={16} color="accent" />
        <CountBadge count={otherRequestCount} />
      </Touchable>
      <Sheet visible={isOpen} title="Your tours" onClose={() => setIsOpen(false)}>
        {tours.map((tour) => (
          <OptionCard
            key={tour.id}
            title={tour.title}
            description={joinDetails(
              formatDateRange(tour.startDate, tour.endDate),
              tour.status === 'closed' && 'Registration closed',
            )}
            detail={describeRequests(tour)}
            selected={tour.id === selectedTour.id}
            onPress={() => selectTour(tour)}
          />
        ))}
      </Sheet>
    </>
  );
}
