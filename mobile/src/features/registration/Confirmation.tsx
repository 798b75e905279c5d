import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  DiamondDivider,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
  TourCover,
  useAnnouncement,
} from '@/components';
import type { Summary } from '@/lib/api/generated';
import {
  formatDateRange,
  formatDateTime,
  joinDetails,
  REGISTRATION_STATUS_LABELS,
} from '@/lib/formatting';

import { listNextActions } from './listNextActions';

function describeOutcome({ tour, registration }: Summary) {
  if (registration.status === 'waitlisted') {
    return {
      tone: 'accent',
      icon: 'hourglass-outline',
      title: `You are number ${registration.waitlistPosition} on the waitlist`,
      message:
        'The tour is full. We will notify you if a place opens, and there is nothing to pay until then.',
    } as const;
  }
  return {
    tone: 'success',
    icon: 'checkmark-circle',
    title: 'You are going',
    message: `You can change your choices until\n${formatDateTime(tour.registrationClosesAt)}`,
  } as const;
}

export function Confirmation({ summary }: { summary: Summary }) {
  const { tour, registration } = summary;
  const { tone, icon, title, message } = describeOutcome(summary);
  const nextActions = listNextActions(summary);
  useAnnouncement(title);

  const footer = (
    <>
      <Button
        label="View tour summary"
        onPress={() => router.replace(`/tours/${tour.id}/summary`)}
      />
      <Button compact variant="text" label="Back to Home" onPress={() => router.dismissTo('/')} />
    </>
  );

  return (
    <Screen hideHeader footer={footer}>
      <Card flush>
        <TourCover seed={tour.id} height={144} />
        <View className="gap-3 p-4">
          <View className="flex-row justify-center">
            <Badge
              tone={tone}
              icon={icon}
              label={REGISTRATION_STATUS_LABELS[registration.status]}
            />
          </View>
          <View className="gap-1">
            <Text role="heading" variant="title" className="text-center">
              {title}
            </Text>
            <Text variant="secondaryStrong" className="text-center">
              {joinDetails(tour.title, formatDateRange(tour.startDate, tour.endDate))}
            </Text>
          </View>
          <DiamondDivider />
          <Text variant="secondary" className="text-center">
            {message}
          </Text>
        </View>
      </Card>
      {nextActions.length > 0 && (
        <Section title="What to do next">
          <ListCard>
            {nextActions.map((action) => (
              <ListRow key={action.title} {...action} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
