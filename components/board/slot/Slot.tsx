import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/storeHooks';
import { selectOpenPlay, selectSelectedDrawing } from '@/store/board/boardSelectors';

import { ActionBar } from './ActionBar';
import { CaptionCard } from './CaptionCard';
import { PlacementBar } from './PlacementBar';

/** Shows the Add to court bar, the selected drawing's action bar, or the scene's caption. */
export function Slot({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const play = useAppSelector(selectOpenPlay);
  const sceneIndex = useAppSelector((state) => state.board.sceneIndex);
  const placementKind = useAppSelector((state) => state.board.placementKind);
  const drawing = useAppSelector(selectSelectedDrawing);
  if (placementKind) return <PlacementBar kind={placementKind} isCompact={isCompact} />;
  if (!play || !drawing) return <CaptionCard isCompact={isCompact} />;
  return <ActionBar play={play} sceneIndex={sceneIndex} drawing={drawing} isCompact={isCompact} />;
}
