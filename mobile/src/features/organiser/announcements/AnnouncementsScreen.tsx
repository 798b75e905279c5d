import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  EmptyState,
  getWhatsAppShareUrl,
  IconButton,
  ScreenHeading,
  Skeleton,
  SkeletonCard,
  Text,
  useOpenUrl,
} from '@/components';
import type { Announcement } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/formatting';
import { getPagingProps } from '@/lib/query/getPagingProps';
import { listDistinctResults } from '@/lib/query/listDistinctResults';
import { QueryListScreen } from '@/lib/query/QueryListScreen';

import { useListOrganiserAnnouncementPagesInfiniteQuery } from './announcementPages';
import { useAnnouncementDraft } from './useAnnouncementDraft';

const SKELETON = (
  <Skeleton>
    <SkeletonCard />
    <SkeletonCard />
  </Skeleton>
);

const NO_ANNOUNCEMENTS = (
  <EmptyState
    icon="megaphone-outline"
    title="Nothing announced yet"
    message="Tell everyone on the tour at once. The message stays on their tour summary."
  />
);

export function AnnouncementsScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const query = useListOrganiserAnnouncementPagesInfiniteQuery({ tourId });
  const tour = query.currentData?.pages[0]?.tour;

  return (
    <QueryListScreen
      query={query}
      title={tour?.title}
      skeleton={SKELETON}
      listHeader={<ScreenHeading title="Announcements" />}
      emptyState={NO_ANNOUNCEMENTS}
      footer={tour && <ComposeButton tourId={tourId} />}
      getItems={({ pages }) => listDistinctResults(pages)}
      getItemKey={(announcement) => announcement.id}
      renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
      {...getPagingProps(query)}
    />
  );
}

function ComposeButton({ tourId }: { tourId: string }) {
  const { draft } = useAnnouncementDraft(tourId);

  return (
    <Button
      icon="create-outline"
      label={draft ? 'Continue your draft' : 'New announcement'}
      onPress={() => router.push(`/organiser/tours/${tourId}/announcements/new`)}
    />
  );
}

function AnnouncementCard({ announcement }: { announcement: Announcement }) {
  const { authorName, createdAt, text } = announcement;
  const openUrl = useOpenUrl();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} />
        <View accessible className="flex-1">
          <Text variant="strong">{authorName}</Text>
          <Text variant="secondary">{formatDateTime(createdAt)}</Text>
        </View>
        <IconButton
          icon="logo-whatsapp"
          label="Share on WhatsApp"
          onPress={() => openUrl(getWhatsAppShareUrl(text))}
        />
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}
