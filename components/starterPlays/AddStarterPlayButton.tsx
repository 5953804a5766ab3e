import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getPreviewPlay } from '@/domain/playbook/starterPlayPreviews';
import { isActionAllowed, type GatedAction } from '@/domain/pro/proGate';
import type { StarterPlay } from '@/domain/starterPlays/starterPlays';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';
import { addPlayWithUniqueName } from '@/store/plays/playThunks';

/** Adds an ordinary copy of `starterPlay`, and then offers to open it. */
export function AddStarterPlayButton({ starterPlay }: { starterPlay: StarterPlay }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runGatedAction = useProGate();
  const { notifications } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const [copyId, setCopyId] = useState<string | null>(null);
  const hasCopy = useAppSelector((state) => copyId !== null && copyId in state.plays);
  const sceneCount = getPreviewPlay(starterPlay.id).scenes.length;
  const action: GatedAction = { type: 'duplicatePlay', sceneCount };

  function addCopy(): void {
    const copy = dispatch(addPlayWithUniqueName(starterPlay.createPlay()));
    setCopyId(copy.id);
    notifications.showNotice({ kind: 'success', title: 'Added to My plays' });
  }

  if (copyId !== null && hasCopy) {
    return (
      <Button
        label="Open my copy"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Board', { playId: copyId })}
      />
    );
  }
  return (
    <>
      {!isActionAllowed(action, isPro) && (
        <Text variant="footnote" colour="foreground-secondary" className="text-center">
          {`Free to watch. Adding its ${sceneCount} scenes needs Pro.`}
        </Text>
      )}
      <Button label="Add to my plays" icon="plus" onPress={() => runGatedAction(action, addCopy)} />
    </>
  );
}
