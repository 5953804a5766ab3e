import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { FORMAT_LABELS, FORMAT_OPTIONS } from '@/domain/format';
import { type FormatSwitchPlan, planFormatSwitch } from '@/domain/play/formatSwitchPlan';
import type { Format } from '@/domain/schemas/common';
import { useAppStore } from '@/hooks/storeHooks';
import { useDuplicatePlay } from '@/hooks/useDuplicatePlay';
import { useServices } from '@/hooks/useServices';
import { selectOpenPlay } from '@/store/board/boardSelectors';
import { editPlay } from '@/store/board/editThunks';

/** Asks before a switch that changes more than the court. */
export function FormatToggle({ format }: { format: Format }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const duplicatePlay = useDuplicatePlay();
  const { notifications } = useServices();
  const [pendingPlan, setPendingPlan] = useState<FormatSwitchPlan | null>(null);

  function showNotices({ notices }: FormatSwitchPlan): void {
    // A new notice replaces the previous one, so both messages go in one.
    const [title, message] = notices;
    if (title) notifications.showNotice({ kind: 'info', title, message });
  }

  function switchPlay(plan: FormatSwitchPlan): void {
    setPendingPlan(null);
    store.dispatch(editPlay(() => plan.play));
    showNotices(plan);
  }

  function switchCopy(plan: FormatSwitchPlan): void {
    setPendingPlan(null);
    duplicatePlay(plan.play, (copy) => {
      navigation.navigate('Board', { playId: copy.id });
      showNotices(plan);
    });
  }

  function handleChange(nextFormat: Format): void {
    const play = selectOpenPlay(store.getState());
    if (!play) return;
    const plan = planFormatSwitch(play, nextFormat);
    if (plan.warnings.length > 0) setPendingPlan(plan);
    else switchPlay(plan);
  }

  return (
    <>
      <ToggleGroup
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={handleChange}
        className="max-w-[120px] shrink grow-[2]"
      />
      {pendingPlan && (
        <ConfirmDialog
          isOpen
          title={`Switch to ${FORMAT_LABELS[pendingPlan.play.format]}?`}
          message={pendingPlan.warnings.join(' ')}
          confirmLabel="Switch this play"
          secondaryAction={{ label: 'Switch a copy', onPress: () => switchCopy(pendingPlan) }}
          onConfirm={() => switchPlay(pendingPlan)}
          onCancel={() => setPendingPlan(null)}
        />
      )}
    </>
  );
}
