import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PlayButton, RoundButton, SpeedButton } from '@/components/court/PlaybackControls';
import { Icon } from '@/components/ui/Icon';
import { addScene } from '@/domain/play/sceneEdits';
import { createClock, cycleSpeed } from '@/domain/playback/clock';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { selectCurrentOption, selectIsDraft } from '@/store/board/boardSelectors';
import { playbackSpeedChanged, playbackStopped } from '@/store/board/boardSlice';
import { insertNextScene } from '@/store/board/sceneThunks';
import { togglePlayback } from '@/store/board/togglePlayback';

import { SceneStrip } from './SceneStrip';

function PlaybackButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.board.playbackStatus === 'playing');
  const speed = useAppSelector((state) => state.board.playbackSpeed);
  const nextSpeed = cycleSpeed(createClock({ speed })).speed;
  return (
    <>
      <PlayButton isPlaying={isPlaying} onPress={() => dispatch(togglePlayback())} />
      <SpeedButton speed={speed} onPress={() => dispatch(playbackSpeedChanged(nextSpeed))} />
    </>
  );
}

function HuddleButton(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const isDraft = useAppSelector(selectIsDraft);

  function openHuddle(): void {
    const state = store.getState();
    const { playId, sceneIndex } = state.board;
    if (playId === null) return;
    store.dispatch(playbackStopped());
    navigation.navigate('Huddle', { playId, sceneIndex, optionId: selectCurrentOption(state)?.id });
  }

  return (
    <RoundButton aria-label="Huddle" colour="control" disabled={isDraft} onPress={openHuddle}>
      <Icon name="fullscreen" size={24} colour={isDraft ? 'input-outline' : 'foreground'} />
    </RoundButton>
  );
}

interface SceneBarProps {
  isNarrow: boolean;
  className: string;
}

/** The playback buttons, the scene strip and Add scene. */
export const SceneBar = memo(function SceneBar({
  isNarrow,
  className,
}: SceneBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const runGatedAction = useProGate();
  return (
    <View className={`flex-row items-center ${isNarrow ? 'gap-1' : 'gap-2'} ${className}`}>
      <PlaybackButtons />
      <HuddleButton />
      <SceneStrip isNarrow={isNarrow} />
      <Pressable
        role="button"
        aria-label="Add scene"
        onPress={() =>
          runGatedAction({ type: 'addScene' }, () => dispatch(insertNextScene(addScene)))
        }
        className="h-11 w-11 items-center justify-center rounded-control border border-dashed border-foreground-secondary active:opacity-60"
      >
        <Icon name="plus" colour="brand" />
      </Pressable>
    </View>
  );
});
