import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DraftSheet } from '@/components/board/DraftSheet';
import { Button } from '@/components/ui/Button';
import { ColourPicker } from '@/components/ui/ColourPicker';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { createTokenDraft, parseTokenDraft, type TokenDraft } from '@/domain/play/tokenDraft';
import { removeToken, setTokenDetails } from '@/domain/play/tokenEdits';
import { positionSchema } from '@/domain/schemas/common';
import type { Token } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { editPlay } from '@/store/board/editThunks';

const NO_POSITION = 'None';
const POSITION_OPTIONS = ([NO_POSITION, ...positionSchema.options] as const).map((value) => ({
  value,
  label: value,
}));

interface TokenSheetProps {
  token: Token;
  onClose: () => void;
}

export function TokenSheet({ token, onClose }: TokenSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const [draft, setDraft] = useState(() => createTokenDraft(token));
  const { details, errors } = parseTokenDraft(draft);

  function updateDraft(changes: Partial<TokenDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function handleSave(): void {
    if (details) dispatch(editPlay((play) => setTokenDetails(play, token.id, details)));
  }

  function handleRemove(): void {
    onClose();
    dispatch(editPlay((play) => removeToken(play, token.id)));
  }

  return (
    <DraftSheet
      title={token.kind === 'BALL' ? 'Edit ball' : 'Edit player'}
      isValid={details !== null}
      onSave={handleSave}
      onClose={onClose}
      secondaryButton={
        <Button label="Remove" variant="danger-secondary" className="grow" onPress={handleRemove} />
      }
    >
      {token.kind !== 'BALL' && (
        <View className={isLargeText ? 'gap-3' : 'flex-row gap-2'}>
          <TextField
            label="Number"
            value={draft.numberText}
            onChangeText={(numberText) => updateDraft({ numberText })}
            error={errors.number}
            inputMode="numeric"
            selectTextOnFocus
            className={isLargeText ? '' : 'w-20'}
          />
          <TextField
            label="Name"
            value={draft.label}
            onChangeText={(label) => updateDraft({ label })}
            error={errors.label}
            autoCapitalize="words"
            autoCorrect={false}
            className={isLargeText ? '' : 'flex-1'}
          />
          <PickerField
            label="Position"
            options={POSITION_OPTIONS}
            value={draft.position ?? NO_POSITION}
            onChange={(position) =>
              updateDraft({ position: position === NO_POSITION ? null : position })
            }
            className={isLargeText ? '' : 'w-24'}
          />
        </View>
      )}
      <ColourPicker
        label="Colour"
        value={draft.colour}
        onChange={(colour) => updateDraft({ colour })}
      />
      <Text colour="foreground-secondary">Changes apply to every scene.</Text>
    </DraftSheet>
  );
}
