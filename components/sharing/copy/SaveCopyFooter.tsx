import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { isActionAllowed, type GatedAction } from '@/domain/pro/proGate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import { saveCopy, type DownloadedCopy } from '@/store/sharing/saveCopy';

/** Adds `copy` to the library, and opens it in place of the current screen. */
export function SaveCopyFooter({ copy }: { copy: DownloadedCopy }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runGatedAction = useProGate();
  const { notifications } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const sceneCount = Math.max(...copy.plays.map((play) => play.scenes.length));
  const action: GatedAction = { type: 'duplicatePlay', sceneCount };

  function addCopy(): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    const { kind, id } = dispatch(saveCopy(copy));
    notifications.showNotice({ kind: 'success', title: 'Added to My plays' });
    navigation.dispatch(
      kind === 'play'
        ? StackActions.popTo('Board', { playId: id })
        : StackActions.popTo('Collection', { collectionId: id }),
    );
  }

  return (
    <ScreenFooter>
      <Text variant="footnote" colour="foreground-secondary" className="text-center">
        {isActionAllowed(action, isPro)
          ? "Your copy is yours to edit, and isn't shared."
          : 'Adding a play with several scenes needs Pro.'}
      </Text>
      <Button
        label={copy.plays.length === 1 ? 'Add to my plays' : `Add all ${copy.plays.length}`}
        icon="plus"
        onPress={() => runGatedAction(action, addCopy)}
      />
    </ScreenFooter>
  );
}
