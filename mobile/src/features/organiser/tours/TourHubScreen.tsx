import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  FooterNote,
  ScreenHeading,
  Skeleton,
  SkeletonBlock,
  SkeletonHeading,
  SkeletonRows,
  Text,
} from '@/components';
import { getTourBadge } from '@/features/tours/tourStatus';
import { useGetOrganiserTourQuery, type OrganiserTour } from '@/lib/api/generated';
import { formatDateRange, formatRelativeDay, joinDetails } from '@/lib/formatting';
import { QueryScreen } from '@/lib/query/QueryScreen';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { AttentionSection } from '../dashboard/AttentionSection';
import { DashboardFigures } from '../dashboard/DashboardFigures';
import { useDashboardView, type DashboardView } from '../dashboard/useDashboardView';
import { ExportButton } from '../exports/ExportButton';
import { DraftChecklist } from './DraftChecklist';
import type { StatusActionName } from './statusActions';
import { StatusActionSheet } from './StatusActionSheet';
import { TourCounts } from './TourCounts';
import { TourMenu } from './TourMenu';
import { TourSettingsMenu } from './TourSettingsMenu';

const SKELETON = (
  <Skeleton>
    <SkeletonHeading />
    <SkeletonBlock className="h-24" />
    <SkeletonBlock className="h-40" />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

export function TourHubScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const tourQuery = useGetOrganiserTourQuery({ tourId });
  const [actionName, setActionName] = useState<StatusActionName | null>(null);
  const loadedTour = tourQuery.currentData;
  const isOnline = useIsOnline();
  const dashboardView = useDashboardView(tourId, { skip: loadedTour?.status === 'draft' });

  return (
    <QueryScreen
      title="Organise"
      query={dashboardView.joinRefetch(tourQuery)}
      skeleton={SKELETON}
      banner={isOnline && !tourQuery.error && dashboardView.banner}
      headerRight={
        loadedTour && loadedTour.status !== 'draft' && <ExportButton tour={loadedTour} />
      }
      renderFooter={(tour) =>
        tour.status === 'draft' && <PublishFooter onPress={() => setActionName('publish')} />
      }
    >
      {(tour) => (
        <>
          <TourHeading tour={tour} />
          {tour.status === 'draft' ? (
            <DraftChecklist tour={tour} />
          ) : (
            <PublishedTourContent tour={tour} dashboardView={dashboardView} />
          )}
          <TourSettingsMenu tour={tour} onSelectAction={setActionName} />
          {actionName && (
            <StatusActionSheet
              tour={tour}
              actionName={actionName}
              onClose={() => setActionName(null)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function TourHeading({ tour }: { tour: OrganiserTour }) {
  return (
    <View className="gap-1">
      <ScreenHeading title={tour.title} />
      <View className="flex-row flex-wrap items-center gap-2">
        <View>
          <Badge {...getTourBadge(tour.status)} />
        </View>
        <Text variant="secondary">
          {joinDetails(
            formatDateRange(tour.startDate, tour.endDate, { withYear: true }),
            tour.status === 'open' && `closes ${formatRelativeDay(tour.registrationClosesAt)}`,
          )}
        </Text>
      </View>
    </View>
  );
}

interface PublishedTourContentProps {
  tour: OrganiserTour;
  dashboardView: DashboardView;
}

function PublishedTourContent({ tour, dashboardView }: PublishedTourContentProps) {
  const { data: dashboard, placeholder } = dashboardView;

  return (
    <>
      <TourCounts tour={tour} />
      <TourMenu tour={tour} />
      {dashboard ? <AttentionSection tour={tour} dashboard={dashboard} /> : placeholder}
      {dashboard && <DashboardFigures tour={tour} dashboard={dashboard} />}
    </>
  );
}

function PublishFooter({ onPress }: { onPress: () => void }) {
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <FooterNote text="You can publish once you are back online." />}
      <Button label="Publish" disabled={!isOnline} onPress={onPress} />
    </>
  );
}
