import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getItem } from '@/domain/arrays';
import type { Scene } from '@/domain/schemas/play';

import { formatSeconds } from './formatSeconds';

/** Returns the next step for a play that has no drawings yet. */
function getHint(scenes: Scene[]): string | null {
  if (scenes.some((scene) => scene.drawings.length > 0)) return null;
  return getItem(scenes, 0).tokens.length === 0
    ? 'Add players and the ball with the button above the court.'
    : 'Tap Auto, then drag from a player. Pindown picks the arrow.';
}

interface SceneNoteCardProps {
  scenes: Scene[];
  sceneIndex: number;
  /** Omits the heading, to leave more room for the court. */
  isCompact: boolean;
  onPress: () => void;
}

export function SceneNoteCard({
  scenes,
  sceneIndex,
  isCompact,
  onPress,
}: SceneNoteCardProps): ReactElement {
  const { note, durationMs } = getItem(scenes, sceneIndex);
  const hint = note === '' ? getHint(scenes) : null;
  const text = hint ?? (note || 'Add a note for this scene');
  const noteColour = note === '' ? 'foreground-secondary' : 'foreground';

  return (
    <Pressable
      role="button"
      aria-label={`Scene note: ${text}`}
      onPress={() => onPress()}
      className={`flex-1 flex-row items-center gap-2 rounded-card border px-3 active:opacity-60 ${hint ? 'border-brand-soft bg-brand-soft' : 'border-divider bg-card'}`}
    >
      <View className="flex-1 gap-0.5">
        {!isCompact && (
          <Text
            variant="footnote"
            weight="medium"
            colour="foreground-secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {`Scene ${sceneIndex + 1} of ${scenes.length} · ${formatSeconds(durationMs)} per step`}
          </Text>
        )}
        <Text
          variant={isCompact ? 'footnote' : 'paragraph'}
          colour={hint ? 'brand' : noteColour}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
      <Icon name="pencil-outline" size={18} colour="foreground-secondary" />
    </Pressable>
  );
}
