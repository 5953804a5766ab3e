import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { shallowEqual } from 'react-redux';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Board } from '@/components/board/Board';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { selectPlayMetadata } from '@/store/board/boardSelectors';
import { boardClosed } from '@/store/board/boardSlice';
import { openBoard } from '@/store/board/openBoard';
import { flushAutosave } from '@/store/persistence/autosave';

function OpenBoard(): ReactElement {
  const play = useAppSelector(selectPlayMetadata, shallowEqual);
  return play ? <Board play={play} /> : <DetailHeader title="" />;
}

export function BoardScreen({ route }: RootScreenProps<'Board'>): ReactElement {
  const { playId } = route.params;
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isOpen = useAppSelector((state) => state.board.playId === playId);

  useLayoutEffect(() => {
    dispatch(openBoard(playId));
    return (): void => {
      dispatch(boardClosed(playId));
      void dispatch(flushAutosave());
    };
  }, [dispatch, playId]);
  useEffect(() => device.keepScreenAwake(), [device]);

  return <Screen isFullWidth>{isOpen && <OpenBoard key={playId} />}</Screen>;
}
