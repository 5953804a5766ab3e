import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/shared/Banner';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/PickerField';
import { TextField } from '@/components/ui/TextField';
import { FORMAT_LABELS, FORMAT_OPTIONS, LINEUP_SIZES } from '@/domain/format';
import {
  DEFAULT_PERIOD_SETTINGS,
  describeLostLineups,
  type GameSettings,
} from '@/domain/game/gameSettings';
import type { Format } from '@/domain/schemas/common';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';
import { parseOpponentName } from '@/domain/squad/names';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSortedSquads } from '@/store/squads/squadsSlice';

import { GameDateField } from './GameDateField';
import { PeriodFields } from './PeriodFields';

interface GameFormSheetProps {
  /** Absent for a new game. */
  editedGame?: GameRecord;
  initialSquad: SquadRecord;
  initialSettings: GameSettings;
  onSubmit: (squad: SquadRecord, settings: GameSettings) => void;
  onClose: () => void;
}

export function GameFormSheet({
  editedGame,
  initialSquad,
  initialSettings,
  onSubmit,
  onClose,
}: GameFormSheetProps): ReactElement {
  const squads = useAppSelector(selectSortedSquads);
  const opponentInputRef = useRef<TextInput>(null);
  const [squadId, setSquadId] = useState(initialSquad.id);
  const [settings, setSettings] = useState(initialSettings);
  // Choosing a format again restores the periods that it last had in this form.
  const [periodsByFormat, setPeriodsByFormat] = useState(DEFAULT_PERIOD_SETTINGS);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const squad = squads.find(({ id }) => id === squadId) ?? initialSquad;
  const opponentResult = parseOpponentName(settings.opponent);
  const lineupSize = LINEUP_SIZES[settings.format];
  const isSquadChanged = squadId !== initialSquad.id;
  const lossText = editedGame && describeLostLineups(editedGame, squad, settings);

  function updateSettings(changes: Partial<GameSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
  }

  function handleChangeFormat(format: Format): void {
    if (format === settings.format) return;
    const { periods, periodMinutes, blockCount } = settings;
    setPeriodsByFormat({
      ...periodsByFormat,
      [settings.format]: { periods, periodMinutes, blockCount },
    });
    updateSettings({ format, ...periodsByFormat[format] });
  }

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (!opponentResult.ok) {
      // Focusing scrolls the field and its error into view.
      opponentInputRef.current?.focus();
      return;
    }
    onClose();
    onSubmit(squad, { ...settings, opponent: opponentResult.value });
  }

  return (
    <FormSheet
      title={editedGame ? 'Edit game' : 'New game'}
      hasUnsavedInput={isSquadChanged || !shallowEqual(settings, initialSettings)}
      onClose={onClose}
      footer={<Button label={editedGame ? 'Save' : 'Create game'} onPress={handleSubmit} />}
    >
      <TextField
        ref={opponentInputRef}
        label="Opponent"
        value={settings.opponent}
        error={hasSubmitted && !opponentResult.ok ? opponentResult.failure : null}
        onChangeText={(opponent) => updateSettings({ opponent })}
        autoFocus={!editedGame}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <GameDateField value={settings.date} onChange={(date) => updateSettings({ date })} />
      <View className="flex-row gap-3">
        <PickerField
          label="Squad"
          options={squads.map(({ id, name }) => ({ value: id, label: name }))}
          value={squadId}
          onChange={setSquadId}
          className="flex-1"
        />
        <PickerField
          label="Format"
          options={FORMAT_OPTIONS}
          value={settings.format}
          onChange={handleChangeFormat}
          className="min-w-24"
        />
      </View>
      {squad.players.length < lineupSize && (
        <Banner
          message={`This squad has ${formatCount(squad.players.length, 'player')}, and ${FORMAT_LABELS[settings.format]} needs ${lineupSize}.`}
        />
      )}
      {lossText ? <Banner tone="info" message={`${lossText} You can undo it.`} /> : null}
      <PeriodFields settings={settings} onChange={updateSettings} />
    </FormSheet>
  );
}
