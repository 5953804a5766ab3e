import { useRef, type ReactElement, type Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { PickerField } from '@/components/ui/PickerField';
import { TextField } from '@/components/ui/TextField';
import { positionSchema } from '@/domain/schemas/common';
import { POSITION_NAMES } from '@/domain/squad/players';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { PlayerForm } from './usePlayerForm';

const POSITION_OPTIONS = positionSchema.options.map((value) => ({
  value,
  label: POSITION_NAMES[value],
}));

interface PlayerFormFieldsProps {
  form: PlayerForm;
  /** Called by the return key of the last text field. */
  onSubmit: () => void;
  nameInputRef?: Ref<TextInput>;
  autoFocusField?: 'name' | 'number';
}

export function PlayerFormFields({
  form: { draft, errors, updateDraft },
  onSubmit,
  nameInputRef,
  autoFocusField,
}: PlayerFormFieldsProps): ReactElement {
  const numberInputRef = useRef<TextInput>(null);
  const isLargeText = useIsLargeText();
  return (
    <>
      <TextField
        ref={nameInputRef}
        label="Name"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name })}
        autoFocus={autoFocusField === 'name'}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => numberInputRef.current?.focus()}
      />
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>
        <TextField
          ref={numberInputRef}
          label="Number"
          value={draft.numberText}
          error={errors.number}
          onChangeText={(numberText) => updateDraft({ numberText })}
          autoFocus={autoFocusField === 'number'}
          inputMode="numeric"
          selectTextOnFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          className={isLargeText ? '' : 'w-2/5'}
        />
        <PickerField
          label="Position"
          options={POSITION_OPTIONS}
          value={draft.position}
          onChange={(position) => updateDraft({ position })}
          className={isLargeText ? '' : 'flex-1'}
        />
      </View>
    </>
  );
}
