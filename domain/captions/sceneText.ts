import { listSceneIndices } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import type { PlayContent } from '@/domain/schemas/play';

import { formatCaption } from './caption';
import { describeScene } from './sceneCaption';

/** What an exported file says about a scene. Any field can be empty. */
export interface SceneText {
  heading: string;
  caption: string;
  note: string;
}

/** Returns "Scene 2" or "Scene 3 · Slip". An option's scenes are numbered on from the shared ones. */
export function getSceneHeading(play: PlayContent, sceneIndex: number): string {
  if (play.scenes.length === 1) return '';
  const { optionId } = getItem(play.scenes, sceneIndex);
  const heading = `Scene ${listSceneIndices(play, optionId).indexOf(sceneIndex) + 1}`;
  const option = play.options.find(({ id }) => id === optionId);
  return option ? `${heading} · ${option.name}` : heading;
}

export function getSceneText(
  play: PlayContent,
  sceneIndex: number,
  optionId?: string | null,
): SceneText {
  return {
    heading: getSceneHeading(play, sceneIndex),
    caption: formatCaption(describeScene(play, sceneIndex, optionId)),
    note: getItem(play.scenes, sceneIndex).note.trim(),
  };
}
