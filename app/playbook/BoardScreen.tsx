import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Board } from '@/components/board/Board';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { selectOpenPlay } from '@/store/board/boardSelectors';
import { boardClosed } from '@/store/board/boardSlice';
import { openBoard } from '@/store/board/openBoard';
import { flushAutosave } from '@/store/persistence/autosave';

export function BoardScreen({ route }: RootScreenProps<'Board'>): ReactElement {
  const { playId } = route.params;
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const play = useAppSelector(selectOpenPlay);

  useLayoutEffect(() => {
    dispatch(openBoard(playId));
    return (): void => {
      dispatch(boardClosed(playId));
      void dispatch(flushAutosave());
    };
  }, [dispatch, playId]);
  useEffect(() => device.keepScreenAwake(), [device]);

  return (
    <Screen isFullWidth>
      {play?.id === playId ? <Board key={playId} play={play} /> : <DetailHeader title="" />}
    </Screen>
  );
}
