import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable, type IconName } from '@/components';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: 'my-tours', label: 'My tours', icon: 'golf-outline', selectedIcon: 'golf' },
  { routeName: 'connect', label: 'Connect', icon: 'people-outline', selectedIcon: 'people' },
  {
    routeName: 'organise',
    label: 'Organise',
    icon: 'clipboard-outline',
    selectedIcon: 'clipboard',
  },
  { routeName: 'profile', label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
];

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  badgeCount: number;
  onSelect: (routeName: string) => void;
}

// The navigator renders its bar three times for each change of tab.
const TabButton = memo(function TabButton({
  tab,
  isSelected,
  badgeCount,
  onSelect,
}: TabButtonProps) {
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} waiting` : tab.label}
      aria-selected={isSelected}
      onPress={() => onSelect(tab.routeName)}
      containerClassName="flex-1"
      className="items-center gap-0.5 py-2"
    >
      <View>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
        <View className="absolute -top-1.5 left-4">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tab.label}
      </Text>
    </Touchable>
  );
});

interface TabBarProps extends BottomTabBarProps {
  pendingRequestCount: number;
}

/** Shows a button for each of `TABS` that the navigator allows the current user. */
export function TabBar({ state, navigation, insets, pendingRequestCount }: TabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.filter((tab) => state.routeNames.includes(tab.routeName)).map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          badgeCount={tab.routeName === 'connect' ? pendingRequestCount : 0}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}
