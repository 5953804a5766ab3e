import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { Squad } from '@/domain/schemas/squad';
import { parseSquadName } from '@/domain/squad/names';
import { useAppDispatch } from '@/hooks/storeHooks';
import { squadChanged } from '@/store/squads/squadsSlice';

/** Saves the name as it is typed. While the text is invalid, the squad keeps its earlier name. */
export function SquadNameField({ squad }: { squad: Squad }): ReactElement {
  const dispatch = useAppDispatch();
  const [edit, setEdit] = useState<{ text: string; originalName: string } | null>(null);
  const value = edit?.text ?? squad.name;
  const result = parseSquadName(value);

  function handleChangeText(text: string): void {
    const originalName = edit?.originalName ?? squad.name;
    const nextResult = parseSquadName(text);
    setEdit({ text, originalName });
    dispatch(
      squadChanged({ squadId: squad.id, name: nextResult.ok ? nextResult.value : originalName }),
    );
  }

  function handleBlur(): void {
    if (result.ok) setEdit(null);
  }

  return (
    <TextField
      label="Team name"
      value={value}
      error={result.ok ? null : result.failure}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
