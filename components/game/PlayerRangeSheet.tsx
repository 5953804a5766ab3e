import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { findFirstAffectedColumn, setPlayerRange } from '@/domain/game/planEdits';
import { balanceGame, describeKeptColumns } from '@/domain/game/planLineups';
import { getColumnLabel, getPlayerRange } from '@/domain/rotation/columns';
import { hasLineups, isPlanBlocked } from '@/domain/rotation/planState';
import type { ColumnRange, GameRecord } from '@/domain/schemas/game';
import type { Player } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { editGame } from '@/store/games/gameThunks';

interface PlayerRangeSheetProps {
  gameId: string;
  player: Player;
  onRebalanced: () => void;
  onClose: () => void;
}

/** Sets the columns in which a player is present. */
export function PlayerRangeSheet({
  gameId,
  player,
  onRebalanced,
  onClose,
}: PlayerRangeSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const game = useAppSelector((state) => state.games[gameId]);
  const [editedRange, setEditedRange] = useState<ColumnRange | null>(null);
  if (!game) return null;

  const savedRange = getPlayerRange(game, player.id);
  const range = editedRange ?? savedRange;
  const { firstColumnIndex, lastColumnIndex } = range;
  const editedGame = setPlayerRange(game, player.id, range);
  const affectedIndex = findFirstAffectedColumn(game, player.id, range);
  // A game without a plan has no earlier columns to keep.
  const rebalanceIndex = hasLineups(game) ? (affectedIndex ?? 0) : 0;

  function handleChangeFirst(index: number): void {
    setEditedRange({ firstColumnIndex: index, lastColumnIndex: Math.max(index, lastColumnIndex) });
  }

  function handleChangeLast(index: number): void {
    setEditedRange({ firstColumnIndex: Math.min(index, firstColumnIndex), lastColumnIndex: index });
  }

  function handleRebalance(): void {
    dispatch(
      editGame(gameId, (_game, context) => balanceGame(editedGame, context, rebalanceIndex)),
    );
    onRebalanced();
    onClose();
  }

  function handleSave(): void {
    dispatch(editGame(gameId, () => editedGame));
    onClose();
  }

  return (
    <FormSheet
      title={`${player.number} ${player.name}`}
      hasUnsavedInput={!shallowEqual(range, savedRange)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={
              affectedIndex === null
                ? 'Rebalance'
                : `Rebalance from ${getColumnLabel(game, rebalanceIndex)}`
            }
            isDisabled={affectedIndex === null || isPlanBlocked(editedGame)}
            onPress={handleRebalance}
            className="grow basis-64"
          />
          <Button
            label="Save without rebalancing"
            variant="text"
            isDisabled={affectedIndex === null}
            onPress={handleSave}
            className="grow basis-64"
          />
        </ButtonRow>
      }
    >
      <ColumnField
        label="Here from"
        game={game}
        value={firstColumnIndex}
        onChange={handleChangeFirst}
      />
      <ColumnField
        label="Until the end of"
        game={game}
        value={lastColumnIndex}
        onChange={handleChangeLast}
      />
      <Text colour="foreground-secondary">
        {affectedIndex === null
          ? 'Arrives late, leaves early or fouls out?'
          : describeKeptColumns(game, rebalanceIndex)}
      </Text>
    </FormSheet>
  );
}

interface ColumnFieldProps {
  label: string;
  game: GameRecord;
  value: number;
  onChange: (columnIndex: number) => void;
}

function ColumnField({ label, game, value, onChange }: ColumnFieldProps): ReactElement {
  const options = game.lineups.map((_lineup, columnIndex) => {
    const columnLabel = getColumnLabel(game, columnIndex);
    return {
      value: columnIndex,
      label: columnLabel,
      accessibilityLabel: `${label} ${columnLabel}`,
    };
  });
  return (
    <Field label={label}>
      <ToggleGroup
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        className="flex-wrap"
      />
    </Field>
  );
}
