import type { ReactElement } from 'react';

import type { Play } from '@/domain/schemas/play';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSelectedDrawing } from '@/store/board/boardSelectors';

import { ActionBar } from './ActionBar';
import { CaptionCard } from './CaptionCard';
import { PlacementBar } from './PlacementBar';

interface SlotProps {
  play: Play;
  sceneIndex: number;
  isCompact: boolean;
}

/** Shows the Add to court bar, the selected drawing's action bar, or the scene's caption. */
export function Slot(props: SlotProps): ReactElement {
  const placementKind = useAppSelector((state) => state.board.placementKind);
  const drawing = useAppSelector(selectSelectedDrawing);
  if (placementKind) return <PlacementBar kind={placementKind} isCompact={props.isCompact} />;
  return drawing ? <ActionBar {...props} drawing={drawing} /> : <CaptionCard {...props} />;
}
