import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, ListCard, ListRow, ScreenHeading, Section, Text } from '@/components';
import { useGetTourQuery, type TourDetails } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/formatting';
import { QueryScreen } from '@/lib/query/QueryScreen';

import { renderTourNotFound } from '../TourNotFoundState';
import { getRegistrationPath, hasSubmitted } from '../tourPaths';
import { TourStatusNotice } from '../TourStatusNotice';
import { NotesFooter } from './NotesFooter';

/** Splits `notes` into one point per line, without any bullet that the organiser typed. */
function splitNotes(notes: string): string[] {
  return notes
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);
}

export function OrganiserNotes({ notes }: { notes: string }) {
  const points = splitNotes(notes);

  return (
    <Card>
      {points.length === 0 && <Text>The organiser has no special notes for this tour.</Text>}
      {points.map((point, index) => (
        <View key={index} className="flex-row gap-3">
          <View className="mt-2 h-1.5 w-1.5 rotate-45 bg-primary" />
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </Card>
  );
}

function RegistrationTerms({ tour }: { tour: TourDetails }) {
  return (
    <Section title="Good to know">
      <ListCard>
        <ListRow
          icon="create-outline"
          title="You can change your choices"
          subtitle={`Until ${formatDateTime(tour.registrationClosesAt)}`}
        />
        <ListRow
          icon="receipt-outline"
          title="Nothing is charged in the app"
          subtitle="You see an estimate before you submit, and pay the organiser directly"
        />
      </ListCard>
    </Section>
  );
}

function renderFooter(tour: TourDetails): ReactNode {
  if (tour.status !== 'open' && !hasSubmitted(tour)) return null;
  if (!tour.registration?.notesAcceptedAt) return <NotesFooter tour={tour} />;

  return (
    <Button
      label={hasSubmitted(tour) ? 'View tour summary' : 'Continue'}
      onPress={() => router.dismissTo(getRegistrationPath(tour))}
    />
  );
}

export function ImportantNotesScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();

  return (
    <QueryScreen
      query={useGetTourQuery({ tourId })}
      renderError={renderTourNotFound}
      renderFooter={renderFooter}
    >
      {(tour) => (
        <>
          <ScreenHeading title="Important notes" subtitle={tour.title} />
          {!hasSubmitted(tour) && <TourStatusNotice tour={tour} />}
          <OrganiserNotes notes={tour.importantNotes} />
          {tour.status === 'open' && <RegistrationTerms tour={tour} />}
        </>
      )}
    </QueryScreen>
  );
}
