import { describe, expect, it } from 'vitest';

import { duplicatePlay } from '@/domain/play/createPlay';
import { addOption, canAddOption, moveOption, removeOption } from '@/domain/play/optionEdits';
import { addScene, moveScene, removeScene } from '@/domain/play/sceneEdits';
import { switchFormat } from '@/domain/play/switchFormat';
import { moveToken } from '@/domain/play/tokenEdits';
import { flipPlay } from '@/domain/play/transformPlay';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import type { Play } from '@/domain/schemas/play';
import { drawScenes } from '@/domain/tools/drawScenes';
import {
  buildSetPlay,
  CENTRE_INDEX,
  FORWARD_INDEX,
  getPosition,
  WING,
} from '@/tests/support/sceneBuilders';

function listOptionNames({ scenes, options }: Play) {
  return scenes.map(({ optionId }) => options.find(({ id }) => id === optionId)?.name ?? null);
}

const plainPlay = drawScenes(buildSetPlay(), [
  { strokes: [['AUTO', WING, [26, 13]]] },
  { strokes: [['AUTO', [26, 13], [24, 9]]] },
]);
const twoOptions = addOption(plainPlay, 0);
const threeOptions = addOption(twoOptions, 0);

describe('adding the first option', () => {
  it('makes the following scenes the first option, and starts a second', () => {
    expect(listOptionNames(twoOptions)).toEqual([null, 'Option 1', 'Option 2']);
  });

  it('starts two empty options after the last scene', () => {
    expect(listOptionNames(addOption(plainPlay, 1))).toEqual([null, null, 'Option 1', 'Option 2']);
  });
});

it('starts each option where the shared scenes end', () => {
  expect(getPosition(threeOptions, 3, FORWARD_INDEX)).toEqual([26, 13]);
});

it('updates every option when a player moves in a shared scene', () => {
  const play = moveToken(threeOptions, 0, CENTRE_INDEX, [22, 2]);

  expect([1, 2, 3].map((index) => getPosition(play, index, CENTRE_INDEX))).toEqual(
    Array(3).fill([22, 2]),
  );
});

it('plays the shared scenes and one option', () => {
  const { scenes } = buildTimeline(threeOptions, threeOptions.options[1].id);

  expect(scenes.map(({ sceneIndex }) => sceneIndex)).toEqual([0, 2]);
});

it('adds a scene to the option of the scene before it', () => {
  expect(listOptionNames(addScene(twoOptions, 1))).toEqual([
    null,
    'Option 1',
    'Option 1',
    'Option 2',
  ]);
});

it('allows no fifth option', () => {
  expect(canAddOption(addOption(threeOptions, 0), 0)).toBe(false);
});

it('moves an option with its scenes', () => {
  expect(listOptionNames(moveOption(threeOptions, 2, 0))).toEqual([
    null,
    'Option 3',
    'Option 1',
    'Option 2',
  ]);
});

it('does not move a scene out of its option', () => {
  expect(moveScene(twoOptions, 1, 0)).toBe(twoOptions);
});

it('is a plain play again with one option left', () => {
  expect(removeOption(twoOptions, twoOptions.options[1].id)).toEqual(plainPlay);
});

it('removes an option with its last scene', () => {
  expect(removeScene(threeOptions, 2).options.map(({ name }) => name)).toEqual([
    'Option 1',
    'Option 3',
  ]);
});

it.each<[string, (play: Play) => Play]>([
  ['a duplicate', duplicatePlay],
  ['a flip', flipPlay],
  ['a format switch', (play) => switchFormat(play, 'THREE').play],
])('keeps the options through %s', (_description, applyEdit) => {
  expect(listOptionNames(applyEdit(threeOptions))).toEqual(listOptionNames(threeOptions));
});
