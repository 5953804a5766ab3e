import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/layout/SectionTitle';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { FORMAT_LABELS } from '@/domain/format';
import { createPlay } from '@/domain/play/createPlay';
import { DEFENCES, type DefenceId } from '@/domain/play/defences';
import { FORMATIONS } from '@/domain/play/formations';
import type { Format } from '@/domain/schemas/common';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { addPlayWithUniqueName } from '@/store/playbook/addPlayWithUniqueName';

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

/** It is open for as long as it is mounted. */
export function NewPlaySheet({
  initialFormat,
  onClose,
  onCreated,
}: NewPlaySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [format, setFormat] = useState(initialFormat);
  const [formation, setFormation] = useState(FORMATIONS[initialFormat][0]);
  const [defenceId, setDefenceId] = useState<DefenceId>('none');

  function handleFormatChange(nextFormat: Format): void {
    setFormat(nextFormat);
    setFormation(FORMATIONS[nextFormat][0]);
    if (!DEFENCES[nextFormat].some(({ id }) => id === defenceId)) setDefenceId('none');
  }

  function handleCreate(): void {
    const name = formation.points.length > 0 ? formation.label : 'Untitled play';
    const play = createPlay({ name, format, formationId: formation.id, defenceId });
    onCreated(dispatch(addPlayWithUniqueName(play)));
  }

  return (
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
          format={format}
          defenceId={defenceId}
          value={formation}
          onChange={setFormation}
        />
        <SectionTitle title="Defence" />
        <ToggleGroup
          label="Defence"
          options={DEFENCES[format].map(({ id, label }) => ({ value: id, label }))}
          value={defenceId}
          onChange={setDefenceId}
        />
      </View>
    </BottomSheet>
  );
}
