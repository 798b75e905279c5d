import { randomUUID } from 'expo-crypto';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Banner, Button, FooterNote, FormTextField, IconButton, Text } from '@/components';

import { AmountField, FieldPair, useTourForm } from './fields';
import { MAX_CADDY_CATEGORY_COUNT, type TourFormValues } from './tourFormSchema';

const SUGGESTED_NAMES = ['A class', 'B class', 'C class'];

export function CaddyCategoryFields() {
  const { control, getValues, clearErrors } = useTourForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'caddyCategories' });
  const { errors, defaultValues } = useFormState({ control, name: 'caddyCategories' });
  const listError = errors.caddyCategories?.message;
  const isFull = fields.length >= MAX_CADDY_CATEGORY_COUNT;

  function addCategory(): void {
    const usedNames = getValues('caddyCategories').map(({ name }) => name);
    const name = SUGGESTED_NAMES.find((suggestion) => !usedNames.includes(suggestion)) ?? '';
    append(
      { id: randomUUID(), name, feePerRound: '' },
      { focusName: `caddyCategories.${fields.length}.${name ? 'feePerRound' : 'name'}` },
    );
  }

  /** Restores the saved categories under their own ids, which golfers' choices refer to. */
  function restoreRemovedCategories(): void {
    const currentIds = getValues('caddyCategories').map(({ id }) => id);
    const savedCategories = (defaultValues as TourFormValues).caddyCategories;
    clearErrors('caddyCategories');
    append(
      savedCategories.filter(({ id }) => !currentIds.includes(id)),
      { shouldFocus: false },
    );
  }

  return (
    <>
      {!!listError && (
        <Banner
          tone="danger"
          message={listError}
          action={{ label: 'Put it back', onPress: restoreRemovedCategories }}
        />
      )}
      {fields.length === 0 && (
        <Text variant="secondary">Add a category if golfers can book a caddy.</Text>
      )}
      {fields.map((field, index) => (
        <FieldPair key={field.id}>
          <FormTextField
            control={control}
            name={`caddyCategories.${index}.name`}
            label={`Category ${index + 1}`}
            trailing={<RemoveButton index={index} onPress={() => remove(index)} />}
          />
          <AmountField name={`caddyCategories.${index}.feePerRound`} label="Fee per round" />
        </FieldPair>
      ))}
      <Button
        compact
        label="Add a caddy category"
        icon="add"
        variant="outline"
        disabled={isFull}
        onPress={addCategory}
      />
      {isFull && (
        <FooterNote text={`A tour can have at most ${MAX_CADDY_CATEGORY_COUNT} categories.`} />
      )}
    </>
  );
}

function RemoveButton({ index, onPress }: { index: number; onPress: () => void }) {
  return (
    <View className="-mr-3">
      <IconButton
        plain
        icon="trash-outline"
        label={`Remove category ${index + 1}`}
        onPress={onPress}
      />
    </View>
  );
}
