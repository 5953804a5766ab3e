import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch } from '@/hooks/storeHooks';
import { startQuickBoard } from '@/store/board/openBoard';

export function QuickBoardButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function openQuickBoard(): void {
    Keyboard.dismiss();
    navigation.navigate('Board', { playId: dispatch(startQuickBoard()) });
  }

  return (
    <IconButton icon="lightning-bolt" label="Quick board" variant="soft" onPress={openQuickBoard} />
  );
}
