import { memo, useState } from 'react';
import { View } from 'react-native';

import { Card, IconText, OptionTiles, Text, TextField } from '@/components';
import type {
  CaddyCategory,
  Equipment,
  Holes,
  Stop,
  StopChoice,
  StopChoiceChangeRequest,
} from '@/lib/api/generated';
import { EQUIPMENT_LABELS, formatDate, formatFee, joinDetails } from '@/lib/formatting';

import { MAX_INSTRUCTIONS_LENGTH } from './stepRules';
import type { StepProps } from './types';

// The components here take a choice as separate primitive props, which is what lets `memo` skip
// every part that an edit did not change.

interface StopFieldProps extends Pick<StepProps, 'onChange' | 'disabled'> {
  stop: Stop;
}

interface PlayOptionsProps
  extends StopFieldProps, Pick<StopChoice, 'holes' | 'caddyCategoryId' | 'equipment'> {
  caddyCategories: CaddyCategory[];
}

const PlayOptions = memo(function PlayOptions({
  stop,
  caddyCategories,
  holes,
  caddyCategoryId,
  equipment,
  disabled,
  onChange,
}: PlayOptionsProps) {
  function changeChoice(fields: Omit<StopChoiceChangeRequest, 'stopId'>): void {
    onChange({ stopChoices: [{ stopId: stop.id, ...fields }] });
  }

  return (
    <>
      <OptionTiles<Holes>
        label="Holes"
        value={holes}
        disabled={disabled}
        options={[
          { value: 9, label: '9 holes', detail: formatFee(stop.fee9) },
          { value: 18, label: '18 holes', detail: formatFee(stop.fee18) },
        ]}
        onChange={(value) => changeChoice({ holes: value })}
      />
      {caddyCategories.length > 0 && (
        <OptionTiles<string | null>
          label="Caddy"
          value={caddyCategoryId}
          disabled={disabled}
          options={[
            { value: null, label: 'None', detail: formatFee(0) },
            ...caddyCategories.map(({ id, name, feePerRound }) => ({
              value: id,
              label: name,
              detail: formatFee(feePerRound),
            })),
          ]}
          onChange={(value) => changeChoice({ caddyCategoryId: value })}
        />
      )}
      <OptionTiles<Equipment>
        label="Equipment"
        value={equipment}
        disabled={disabled}
        options={[
          { value: 'none', label: EQUIPMENT_LABELS.none, detail: formatFee(0) },
          { value: 'trolley', label: EQUIPMENT_LABELS.trolley, detail: formatFee(0) },
          { value: 'cart', label: EQUIPMENT_LABELS.cart, detail: formatFee(stop.cartFee) },
        ]}
        onChange={(value) => changeChoice({ equipment: value })}
      />
    </>
  );
});

const InstructionsField = memo(function InstructionsField({
  stop,
  instructions,
  disabled,
  onChange,
}: StopFieldProps & Pick<StopChoice, 'instructions'>) {
  // The saved value is trimmed. This keeps the space that was just typed after a word.
  const [typedText, setTypedText] = useState(instructions);

  function handleChangeText(text: string): void {
    setTypedText(text);
    if (text.trim() === instructions) return;
    onChange({ stopChoices: [{ stopId: stop.id, instructions: text.trim() }] });
  }

  if (disabled && !instructions) return null;

  return (
    <TextField
      multiline
      label="Special instructions"
      placeholder="Optional, such as left-handed clubs"
      characterLimit={MAX_INSTRUCTIONS_LENGTH}
      editable={!disabled}
      value={typedText.trim() === instructions ? typedText : instructions}
      onChangeText={handleChangeText}
    />
  );
});

interface StopCardProps extends PlayOptionsProps, Pick<StopChoice, 'instructions'> {
  /** Counted from 1. */
  position: number;
  stopCount: number;
}

export const StopCard = memo(function StopCard({
  position,
  stopCount,
  instructions,
  ...optionsProps
}: StopCardProps) {
  const { stop, disabled, onChange } = optionsProps;
  const lunchText = stop.lunchNote ? `Lunch included: ${stop.lunchNote}` : 'Lunch included';

  return (
    <View role="group" aria-label={`Stop ${position}: ${stop.courseName}`}>
      {/* Less padding on the smallest phones keeps three tiles and their fees on one row. */}
      <Card className="max-[359px]:px-2">
        <View>
          <Text role="heading" variant="heading">
            {stop.courseName}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              stopCount > 1 && `Stop ${position} of ${stopCount}`,
              formatDate(stop.date),
              stop.city,
            )}
          </Text>
        </View>
        {stop.lunchIncluded && <IconText icon="restaurant" color="accent" text={lunchText} />}
        <PlayOptions {...optionsProps} />
        <InstructionsField
          stop={stop}
          instructions={instructions}
          disabled={disabled}
          onChange={onChange}
        />
      </Card>
    </View>
  );
});
