import type { ReactNode } from 'react';

import { getItem } from '@/domain/arrays';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import {
  selectCurrentOption,
  selectOpenPlay,
  selectSelectedDrawing,
} from '@/store/board/boardSelectors';
import { sheetClosed } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';

import { DefenceSheet } from './DefenceSheet';
import { FormationSheet } from './FormationSheet';
import { LineStyleSheet } from './LineStyleSheet';
import { LineupSheet } from './LineupSheet';
import { OptionSheet } from './OptionSheet';
import { SceneSheet } from './SceneSheet';
import { EditTextSheet, NewTextSheet } from './TextSheet';
import { TokenSheet } from './TokenSheet';

/** Shows the sheet that the Board has open, if any. */
export function BoardSheets(): ReactNode {
  const dispatch = useAppDispatch();
  const play = useAppSelector(selectOpenPlay);
  const sceneIndex = useAppSelector((state) => state.board.sceneIndex);
  const sheet = useAppSelector((state) => state.board.sheet);
  const drawing = useAppSelector(selectSelectedDrawing);
  const option = useAppSelector(selectCurrentOption);
  const closeSheet = (): void => void dispatch(sheetClosed());
  if (!play || !sheet) return null;

  switch (sheet.kind) {
    case 'scene':
      return <SceneSheet play={play} sceneIndex={sceneIndex} onClose={closeSheet} />;
    case 'option':
      return option && <OptionSheet play={play} option={option} onClose={closeSheet} />;
    case 'token': {
      const token = getItem(play.scenes, sceneIndex).tokens.find(({ id }) => id === sheet.tokenId);
      return token && <TokenSheet play={play} token={token} onClose={closeSheet} />;
    }
    case 'style':
      return <LineStyleSheet onClose={closeSheet} />;
    case 'drawing':
      if (drawing?.type === 'TEXT') return <EditTextSheet drawing={drawing} onClose={closeSheet} />;
      return <LineStyleSheet drawing={drawing} onClose={closeSheet} />;
    case 'newText':
      return <NewTextSheet play={play} centre={sheet.centre} onClose={closeSheet} />;
    case 'defence':
      return (
        <DefenceSheet
          play={play}
          onEdit={(applyEdit) => dispatch(editPlay(applyEdit))}
          onClose={closeSheet}
        />
      );
    case 'lineup':
      return <LineupSheet onClose={closeSheet} />;
    case 'formation':
      return <FormationSheet play={play} sceneIndex={sceneIndex} onClose={closeSheet} />;
  }
}
