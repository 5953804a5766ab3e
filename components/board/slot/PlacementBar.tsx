import { memo, type ReactElement, useCallback } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type PlacementKind, placementKindSelected, sheetOpened } from '@/store/board/boardSlice';

import { ChipBar } from './ChipBar';

const CHIPS: { kind: PlacementKind; label: string }[] = [
  { kind: 'OFFENCE', label: 'Attacker' },
  { kind: 'DEFENCE', label: 'Defender' },
  { kind: 'BALL', label: 'Ball' },
  { kind: 'CONE', label: 'Cone' },
  { kind: 'COACH', label: 'Coach' },
  { kind: 'TEXT', label: 'Text' },
];

const INSTRUCTIONS: Record<PlacementKind, string> = {
  OFFENCE: 'Tap the court to add attackers',
  DEFENCE: 'Tap the court to add defenders',
  BALL: 'Tap a player to give them a ball',
  CONE: 'Tap the court to add cones',
  COACH: 'Tap the court to add a coach',
  TEXT: 'Tap the court to add text',
};

interface PlacementBarProps {
  kind: PlacementKind;
  isCompact: boolean;
}

/** The bar of Add to court mode. */
export const PlacementBar = memo(function PlacementBar({
  kind,
  isCompact,
}: PlacementBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasIconButtons = useIsLargeText() || isCompact;
  const openDefence = (): void => void dispatch(sheetOpened({ kind: 'defence' }));
  const finishPlacing = useCallback(() => void dispatch(placementKindSelected(null)), [dispatch]);
  useBackHandler(finishPlacing);

  const buttons = hasIconButtons ? (
    <>
      <IconButton icon="shield-outline" label="Defence" colour="brand" onPress={openDefence} />
      <IconButton icon="check" label="Done" colour="brand" onPress={finishPlacing} />
    </>
  ) : (
    <>
      <Button label="Defence" variant="text" onPress={openDefence} />
      <Button label="Done" variant="text" className="mr-1" onPress={finishPlacing} />
    </>
  );

  return (
    <ChipBar title={INSTRUCTIONS[kind]} isCompact={isCompact} buttons={buttons}>
      {CHIPS.map((chip) => (
        <Chip
          key={chip.kind}
          label={chip.label}
          accessibilityLabel={`Add ${chip.label.toLowerCase()}`}
          isSelected={chip.kind === kind}
          onPress={() => dispatch(placementKindSelected(chip.kind))}
        />
      ))}
    </ChipBar>
  );
});
