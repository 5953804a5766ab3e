import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ColourPicker } from '@/components/ui/ColourPicker';
import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { canAct } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { setAssignment } from '@/domain/play/defenceEdits';
import { getAssignment, getAssignmentKey, listAssignmentChoices } from '@/domain/play/defences';
import { createTokenDraft, parseTokenDraft, type TokenDraft } from '@/domain/play/tokenDraft';
import { removeToken, setTokenDetails } from '@/domain/play/tokenEdits';
import { positionSchema } from '@/domain/schemas/common';
import type { Play, Token, TokenKind } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { editPlay } from '@/store/board/editThunks';

import { DraftSheet } from './DraftSheet';

const TITLES: Record<TokenKind, string> = {
  OFFENCE: 'Edit player',
  DEFENCE: 'Edit defender',
  BALL: 'Edit ball',
  COACH: 'Edit coach',
  CONE: 'Edit cone',
};

const NO_POSITION = 'None';
const POSITION_OPTIONS = ([NO_POSITION, ...positionSchema.options] as const).map((value) => ({
  value,
  label: value,
}));

interface TokenSheetProps {
  play: Play;
  token: Token;
  onClose: () => void;
}

function AssignmentField({ play, token }: Omit<TokenSheetProps, 'onClose'>): ReactElement {
  const dispatch = useAppDispatch();
  const currentKey = getAssignmentKey(getAssignment(play, token.id));
  return (
    <Field label="Job">
      <View className="flex-row flex-wrap gap-x-1.5">
        {listAssignmentChoices(play, token.id).map(({ key, label, assignment }) => (
          <Chip
            key={key}
            label={label}
            isSelected={key === currentKey}
            onPress={() =>
              dispatch(editPlay((openPlay) => setAssignment(openPlay, token.id, assignment)))
            }
          />
        ))}
      </View>
    </Field>
  );
}

export function TokenSheet({ play, token, onClose }: TokenSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const [draft, setDraft] = useState(() => createTokenDraft(token));
  const result = parseTokenDraft(draft);
  const details = result.ok ? result.value : null;
  const errors = result.ok ? {} : result.failure;
  const isPlayer = token.kind === 'OFFENCE' || token.kind === 'DEFENCE';
  // A repeated number is allowed, so that two players can exchange theirs one at a time.
  const isNumberRepeated = getItem(play.scenes, 0).tokens.some(
    ({ id, kind, number }) =>
      id !== token.id && kind === token.kind && number !== null && number === details?.number,
  );

  function updateDraft(changes: Partial<TokenDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function handleSave(): void {
    if (details) dispatch(editPlay((openPlay) => setTokenDetails(openPlay, token.id, details)));
  }

  function handleRemove(): void {
    onClose();
    dispatch(editPlay((openPlay) => removeToken(openPlay, token.id)));
  }

  return (
    <DraftSheet
      title={TITLES[token.kind]}
      isValid={result.ok}
      onSave={handleSave}
      onClose={onClose}
      destructiveAction={{ label: 'Remove', onPress: handleRemove }}
    >
      {canAct(token) && (
        <View className={isLargeText ? 'gap-3' : 'flex-row gap-2'}>
          {isPlayer && (
            <TextField
              label="Number"
              value={draft.numberText}
              onChangeText={(numberText) => updateDraft({ numberText })}
              error={errors.number}
              inputMode="numeric"
              selectTextOnFocus
              className={isLargeText ? '' : 'w-20'}
            />
          )}
          <TextField
            label="Name"
            value={draft.label}
            onChangeText={(label) => updateDraft({ label })}
            error={errors.label}
            autoCapitalize="words"
            autoCorrect={false}
            className={isLargeText ? '' : 'flex-1'}
          />
          {isPlayer && (
            <PickerField
              label="Position"
              options={POSITION_OPTIONS}
              value={draft.position ?? NO_POSITION}
              onChange={(position) =>
                updateDraft({ position: position === NO_POSITION ? null : position })
              }
              className={isLargeText ? '' : 'w-24'}
            />
          )}
        </View>
      )}
      {isNumberRepeated && (
        <Text role="alert" variant="footnote" weight="medium" colour="warning">
          {`A teammate also has number ${details?.number}.`}
        </Text>
      )}
      {token.kind === 'DEFENCE' && <AssignmentField play={play} token={token} />}
      <ColourPicker
        label="Colour"
        value={draft.colour}
        onChange={(colour) => updateDraft({ colour })}
      />
      <Text colour="foreground-secondary">Changes apply to every scene.</Text>
    </DraftSheet>
  );
}
