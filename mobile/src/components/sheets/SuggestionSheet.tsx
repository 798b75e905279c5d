import { useState } from 'react';

import { ListCard } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { SearchField } from '../forms/SearchField';
import { Icon } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface Suggestion {
  label: string;
  description?: string;
}

interface SuggestionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  searchLabel: string;
  suggestions: readonly Suggestion[];
  selectedLabel?: string;
  /** Receives one of `suggestions`, or the typed text as a `label` without a description. */
  onSelect: (suggestion: Suggestion) => void;
}

function OpenSuggestionSheet({
  searchLabel,
  suggestions,
  selectedLabel,
  onSelect,
  ...sheetProps
}: SuggestionSheetProps) {
  const [searchText, setSearchText] = useState('');
  const typedLabel = searchText.trim().replace(/\s+/g, ' ');
  const query = typedLabel.toLowerCase();
  const matches = suggestions.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(query),
  );
  const exactMatch = matches.find(({ label }) => label.toLowerCase() === query);

  function selectSuggestion(suggestion: Suggestion): void {
    onSelect(suggestion);
    sheetProps.onClose();
  }

  function selectTypedText(): void {
    if (typedLabel) selectSuggestion(exactMatch ?? { label: typedLabel });
  }

  const searchField = (
    <SearchField
      label={searchLabel}
      value={searchText}
      autoCapitalize="words"
      returnKeyType="done"
      onChangeText={setSearchText}
      onSubmitEditing={selectTypedText}
    />
  );

  return (
    <Sheet fullHeight header={searchField} {...sheetProps}>
      <ListCard>
        {matches.map((suggestion) => (
          <ListRow
            key={suggestion.label}
            title={suggestion.label}
            subtitle={suggestion.description}
            trailing={suggestion.label === selectedLabel && <Icon name="checkmark-circle" />}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
        {typedLabel !== '' && !exactMatch && (
          <ListRow title={`Use “${typedLabel}”`} titleColor="accent" onPress={selectTypedText} />
        )}
      </ListCard>
    </Sheet>
  );
}

/** A searchable list that also accepts text outside it. The search is cleared on each opening. */
export function SuggestionSheet(props: SuggestionSheetProps) {
  return props.visible ? <OpenSuggestionSheet {...props} /> : null;
}
