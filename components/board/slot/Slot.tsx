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
  if (!play) return null;
  if (placementKind) return <PlacementBar kind={placementKind} isCompact={isCompact} />;
  const props = { play, sceneIndex, isCompact };
  return drawing ? <ActionBar {...props} drawing={drawing} /> : <CaptionCard {...props} />;
}
