import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DefenceSheet } from '@/components/board/sheets/DefenceSheet';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { getItem } from '@/domain/arrays';
import { FORMAT_LABELS } from '@/domain/format';
import { setDefence } from '@/domain/play/defenceEdits';
import { type DefenceId, DEFENCES } from '@/domain/play/defences';
import {
  createFormationPlay,
  type DefenceSettings,
  listFormations,
} from '@/domain/play/startingFormations';
import type { Format } from '@/domain/schemas/common';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { formationUsed } from '@/store/formations/lastFormationSlice';
import { addPlayWithUniqueName } from '@/store/plays/playThunks';

import { FormationPicker } from './FormationPicker';

interface NewPlaySheetProps {
  initialFormat: Format;
  onClose: () => void;
  onCreated: (play: Play) => void;
}

const FORMAT_OPTIONS = [
  { value: 'FIVE', label: `${FORMAT_LABELS.FIVE} · full court` },
  { value: 'THREE', label: `${FORMAT_LABELS.THREE} · half court` },
] as const;

/** One tap away. The Defence sheet has the others. */
const COMMON_DEFENCE_IDS: DefenceId[] = ['none', 'man', '2-3'];

/** It is open for as long as it is mounted. */
export function NewPlaySheet({
  initialFormat,
  onClose,
  onCreated,
}: NewPlaySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const savedFormations = useAppSelector((state) => state.formations);
  const [format, setFormat] = useState(initialFormat);
  const [formationId, setFormationId] = useState<string | null>(null);
  const [defenceSettings, setDefenceSettings] = useState<DefenceSettings | null>(null);
  const [isDefenceSheetOpen, setIsDefenceSheetOpen] = useState(false);

  const formations = useMemo(
    () => listFormations(format, savedFormations),
    [format, savedFormations],
  );
  const formation = formations.find(({ id }) => id === formationId) ?? getItem(formations, 0);
  const play = createFormationPlay(formation, defenceSettings);
  const defenceId: DefenceId = defenceSettings?.defenceId ?? 'none';
  const defenceOptions = DEFENCES[format]
    .filter(({ id }) => id === defenceId || COMMON_DEFENCE_IDS.includes(id))
    .map(({ id, label }) => ({ value: id, label }));

  function handleFormatChange(nextFormat: Format): void {
    setFormat(nextFormat);
    if (!DEFENCES[nextFormat].some(({ id }) => id === defenceId)) setDefenceSettings(null);
  }

  function handleCreate(): void {
    // Quick board needs players to draw from.
    if (formation.tokens.length > 0) dispatch(formationUsed(formation.id));
    onCreated(dispatch(addPlayWithUniqueName(play)));
  }

  return (
    <>
      <BottomSheet
        isOpen
        title="New play"
        onClose={onClose}
        footer={<Button label="Open board" onPress={handleCreate} />}
      >
        <ToggleGroup
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={handleFormatChange}
        />
        <View className="gap-2">
          <SectionTitle title="Start from" />
          <FormationPicker
            formations={formations}
            defenceSettings={defenceSettings}
            value={formation}
            onChange={setFormationId}
          />
          <SectionTitle title="Defence" />
          <View className="flex-row flex-wrap gap-2">
            <ToggleGroup
              label="Defence"
              options={defenceOptions}
              value={defenceId}
              onChange={(id) => setDefenceSettings(setDefence(play, id).defence)}
              className="grow"
            />
            {DEFENCES[format].length > defenceOptions.length && (
              <Button
                label="More"
                accessibilityLabel="More defences"
                variant="secondary"
                onPress={() => setIsDefenceSheetOpen(true)}
              />
            )}
          </View>
        </View>
      </BottomSheet>
      {isDefenceSheetOpen && (
        <DefenceSheet
          play={play}
          onEdit={(applyEdit) => setDefenceSettings(applyEdit(play).defence)}
          onClose={() => setIsDefenceSheetOpen(false)}
        />
      )}
    </>
  );
}
