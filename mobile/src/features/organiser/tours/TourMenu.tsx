import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Section, Text, Touchable } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { OrganiserTour } from '@/lib/api/generated';

const MIN_TILE_WIDTH = 100;

const MENU_ITEMS = [
  { segment: 'registrations', icon: 'people', label: 'Registrations' },
  { segment: 'add-golfer', icon: 'person-add', label: 'Add a golfer' },
  { segment: 'tee-sheets', icon: 'golf', label: 'Tee sheets' },
  { segment: 'payments', icon: 'wallet', label: 'Payments' },
  { segment: 'suppliers', icon: 'clipboard', label: 'Supplier lists' },
  { segment: 'announcements', icon: 'megaphone', label: 'Announce' },
] as const;

/** The screens for running a published tour, as tiles that wrap to the width and the font scale. */
export function TourMenu({ tour }: { tour: OrganiserTour }) {
  const tileStyle = { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const tourPath = `/organiser/tours/${tour.id}` as const;
  const items = MENU_ITEMS.filter(({ segment }) => segment !== 'add-golfer' || isTourActive(tour));
  const editAction = { label: 'Edit tour', onPress: () => router.push(`${tourPath}/edit`) };

  return (
    <Section title="Run the tour" action={tour.status === 'cancelled' ? undefined : editAction}>
      <View className="flex-row flex-wrap gap-2">
        {items.map(({ segment, icon, label }) => (
          <View key={segment} className="grow" style={tileStyle}>
            <Touchable
              className="items-center gap-1 rounded-card border border-border bg-card px-1 py-3"
              onPress={() => router.push(`${tourPath}/${segment}`)}
            >
              <Icon name={icon} size={22} color="accent" />
              <Text variant="secondaryStrong">{label}</Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Section>
  );
}
