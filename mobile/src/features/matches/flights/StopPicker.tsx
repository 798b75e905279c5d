import { clsx } from 'clsx';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { IconText, playSelectionHaptic, Text, Touchable } from '@/components';
import type { StopFlight } from '@/lib/api/generated';
import { formatDate, joinDetails } from '@/lib/formatting';

const TILE_WIDTH = 166;
const MAX_TILE_WIDTH_RATIO = 0.7;
const TILE_GAP = 8;
const GUTTER = 20;

function describeFlight({ myFlight }: StopFlight): string {
  if (!myFlight) return 'No flight yet';
  const memberCount = myFlight.members.length;
  return `${memberCount} of ${memberCount + myFlight.openSpotCount} players`;
}

interface StopPickerProps {
  stops: readonly StopFlight[];
  selectedStop: StopFlight;
  onSelect: (stopId: string) => void;
}

/** The tour's stops, each with the state of the user's flight there. */
export function StopPicker({ stops, selectedStop, onSelect }: StopPickerProps) {
  const scrollView = useRef<ScrollView>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const tileWidth = Math.min(TILE_WIDTH * fontScale, windowWidth * MAX_TILE_WIDTH_RATIO);
  const selectedIndex = stops.indexOf(selectedStop);

  // Centres the selected tile.
  useEffect(() => {
    const tileLeft = GUTTER + selectedIndex * (tileWidth + TILE_GAP);
    scrollView.current?.scrollTo({ x: Math.max(0, tileLeft - (windowWidth - tileWidth) / 2) });
  }, [selectedIndex, tileWidth, windowWidth]);

  function selectStop(stopId: string): void {
    playSelectionHaptic();
    onSelect(stopId);
  }

  return (
    <View className="-mx-gutter">
      <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Stop" className="flex-row gap-2 px-gutter">
          {stops.map((stopFlight) => {
            const { stop, myFlight } = stopFlight;
            const isSelected = stopFlight === selectedStop;
            const date = formatDate(stop.date);
            return (
              <View key={stop.id} style={{ width: tileWidth }}>
                <Touchable
                  role="radio"
                  aria-label={joinDetails(stop.courseName, date, describeFlight(stopFlight))}
                  aria-checked={isSelected}
                  onPress={() => selectStop(stop.id)}
                  className={clsx(
                    'gap-0.5 rounded-control border p-3',
                    isSelected ? 'border-primary bg-highlight' : 'border-border bg-card',
                  )}
                >
                  <Text variant="label" color={isSelected ? 'accent' : 'textMuted'}>
                    {date}
                  </Text>
                  <Text variant="secondaryStrong" numberOfLines={1}>
                    {stop.courseName}
                  </Text>
                  <IconText
                    icon={myFlight ? 'checkmark-circle' : 'ellipse-outline'}
                    color={myFlight ? 'success' : 'textMuted'}
                    text={describeFlight(stopFlight)}
                  />
                </Touchable>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
