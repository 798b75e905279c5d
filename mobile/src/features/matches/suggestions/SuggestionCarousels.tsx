import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Section, Text } from '@/components';
import type { TourSuggestions } from '@/lib/api/generated';

import { MATCH_TYPE_BY_OPTION_KIND } from '../matchTypes';
import { SuggestionCard } from './SuggestionCard';

const CARD_WIDTH = 288;
const CARD_GAP = 12;
/** The gutter, the gap and a visible edge of the next card. */
const MIN_SIDE_SPACE = 52;

function SuggestionCarousel({ tourId, tourTitle, options }: TourSuggestions) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const cardWidth = Math.min(CARD_WIDTH * fontScale, windowWidth - MIN_SIDE_SPACE);
  // Two cards fill a phone's width, so the others render after the first frame.
  const renderedCardCount = useDeferredValue(options.length, 2);
  const [firstOption] = options;
  if (!firstOption) return null;
  const tab = MATCH_TYPE_BY_OPTION_KIND[firstOption.kind];

  return (
    <Section
      title="Match & Connect"
      action={{
        label: 'See all',
        onPress: () => router.navigate(`/connect?tourId=${tourId}&tab=${tab}`),
      }}
    >
      <Text variant="secondary" className="pointer-events-none -mt-2.5">
        For {tourTitle}
      </Text>
      {options.length === 1 ? (
        <SuggestionCard tourId={tourId} option={firstOption} />
      ) : (
        <View className="-mx-gutter">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={cardWidth + CARD_GAP}
            decelerationRate="fast"
          >
            <View className="flex-row gap-3 px-gutter">
              {options.slice(0, renderedCardCount).map((option) => (
                <View key={`${option.kind}-${option.id}`} style={{ width: cardWidth }}>
                  <SuggestionCard tourId={tourId} option={option} />
                </View>
              ))}
            </View>
          </ScrollView>
        </View>
      )}
    </Section>
  );
}

/** Home's carousels, one for each tour that has suggestions. */
export function SuggestionCarousels({ suggestions }: { suggestions: readonly TourSuggestions[] }) {
  return suggestions.map((tourSuggestions) => (
    <SuggestionCarousel key={tourSuggestions.tourId} {...tourSuggestions} />
  ));
}
