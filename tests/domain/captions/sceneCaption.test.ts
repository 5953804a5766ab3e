import { describe, expect, it } from 'vitest';

import { formatCaption } from '@/domain/captions/caption';
import { describeScene } from '@/domain/captions/sceneCaption';
import { addScene } from '@/domain/play/sceneEdits';
import { switchFormat } from '@/domain/play/switchFormat';
import { moveToken, setTokenDetails } from '@/domain/play/tokenEdits';
import { flipPlay, moveToOtherHalf } from '@/domain/play/transformPlay';
import type { Play } from '@/domain/schemas/play';
import { listStarterPlays } from '@/domain/starterPlays/starterPlays';
import { drawSet, type SetName } from '@/tests/support/basketballSets';
import { buildHornsPlay } from '@/tests/support/teachingPlays';

const PICK_AND_ROLL =
  '5 sets a ball screen for 1, who dribbles to the right wing. Then 5 rolls to the basket. 1 passes to 5.';
const PIN_DOWN = '4 screens down for 2, who cuts to the right wing. Then 1 passes to 2.';

const SET_CAPTIONS: Record<SetName, string> = {
  'give-and-go': '1 passes to 2 and cuts to the basket. Then 2 passes to 1, who shoots a lay-up.',
  'pass, cut and fill':
    '1 passes to 2 and cuts to the basket. Meanwhile 3 cuts to the top, and 4 cuts to the left wing. Then 1 cuts to the left corner.',
  backdoor:
    '2 steps out on the right wing and cuts backdoor to the basket. Then 1 passes to 2, who shoots a lay-up.',
  'pick-and-roll': PICK_AND_ROLL,
  'pick-and-roll, roll drawn first': PICK_AND_ROLL,
  'pin-down': PIN_DOWN,
  'pin-down, cut drawn first': PIN_DOWN,
  Spain:
    '5 sets a ball screen for 1, who dribbles to the right wing. Meanwhile 4 sets a back screen for 5, who rolls to the basket. Then 4 pops to the top. 1 passes to 4, who shoots a three.',
  Chicago:
    '1 screens down for 2, who cuts to the right wing. Then 5 hands off to 2, who drives into the key. 5 rolls to the basket.',
  elevator: '4 and 5 screen for 2, who cuts to the top. Then 1 passes to 2, who shoots a three.',
  stagger: '4 and 5 screen for 2, who cuts to the top right. Then 1 passes to 2.',
  'screen-the-screener':
    '2 sets a cross screen for 5, who cuts to the right block. Meanwhile 4 screens down for 2, who cuts to the top. Then 1 passes to 2.',
  'Flex from the right':
    '1 passes to 2, and 5 sets a back screen for 3, who cuts to the left block. Meanwhile 1 screens down for 5, who cuts to the top right. Then 2 passes to 5.',
  'Flex from the left':
    '1 passes to 2, and 5 sets a back screen for 3, who cuts to the right block. Meanwhile 1 screens down for 5, who cuts to the top left. Then 2 passes to 5.',
  'three-man weave':
    '2 runs to the top. Then 1 passes to 2 and runs to the right wing. Meanwhile 3 runs to the left elbow. Then 2 passes to 3 and cuts to the left wing. 1 cuts to the basket. Then 3 passes to 1, who shoots a lay-up.',
  'shot and rebound': '1 shoots a three. Then 5 rebounds and passes to 2.',
};
const SETS = Object.entries(SET_CAPTIONS) as [SetName, string][];

function getCaptionText(play: Play, sceneIndex = 0) {
  return formatCaption(describeScene(play, sceneIndex));
}

function swapSides(text: string) {
  return text.replace(/left|right/g, (side) => (side === 'left' ? 'right' : 'left'));
}

describe.each(SETS)('%s', (name, expected) => {
  it('describes the actions in coaching terms', () => {
    expect(getCaptionText(drawSet(name))).toBe(expected);
  });

  it('swaps left and right after a flip', () => {
    expect(getCaptionText(flipPlay(drawSet(name)))).toBe(swapSides(expected));
  });

  it('reads the same on the left half', () => {
    expect(getCaptionText(moveToOtherHalf(drawSet(name)))).toBe(expected);
  });
});

describe('in 3x3', () => {
  it.each(SETS.filter(([name]) => name !== 'three-man weave'))(
    '%s differs only in that a three is a two',
    (name, expected) => {
      const { play } = switchFormat(drawSet(name), 'THREE');

      expect(getCaptionText(play)).toBe(expected.replace('a three', 'a two'));
    },
  );

  it('the weave starts at the edge of the shorter court', () => {
    const { play } = switchFormat(drawSet('three-man weave'), 'THREE');

    expect(getCaptionText(play)).toBe(SET_CAPTIONS['three-man weave'].replaceAll('runs', 'cuts'));
  });
});

it('calls a cut a roll two scenes after the screen', () => {
  const play = buildHornsPlay({
    scenes: [
      { actions: [[5, 'screens for', 1]] },
      { actions: [[1, 'dribbles to', 'right wing']] },
      { actions: [[5, 'cuts to', 'basket']] },
    ],
  });

  expect(getCaptionText(play, 2)).toBe('5 rolls to the basket.');
});

it('names a screen by the cut that uses it in the next scene', () => {
  const play = buildHornsPlay({
    players: { 1: 'top', 2: 'left wing', 3: 'left block' },
    scenes: [{ actions: [[3, 'screens for', 2]] }, { actions: [[2, 'cuts to', 'basket']] }],
  });

  expect(getCaptionText(play)).toBe('3 sets a back screen for 2.');
});

it('describes a player who starts the next scene elsewhere', () => {
  const play = addScene(buildHornsPlay({ scenes: [] }), 0);

  const movedPlay = moveToken(play, 1, 1, [21.6, 1.7]);

  expect(getCaptionText(movedPlay)).toBe('2 moves to the left wing.');
});

it('is empty when nobody moves', () => {
  expect(describeScene(buildHornsPlay({ scenes: [] }), 0)).toEqual([]);
});

it('uses the first name of a named player', () => {
  const play = buildHornsPlay({ scenes: [{ actions: [[1, 'passes to', 2]] }] });
  const [token] = play.scenes[0].tokens;

  const namedPlay = setTokenDetails(play, token.id, { ...token, label: 'Maya Okafor' });

  expect(getCaptionText(namedPlay)).toBe('Maya passes to 2.');
});

it('marks only the players as bold', () => {
  const boldSegments = describeScene(drawSet('pin-down'), 0).filter(({ isBold }) => isBold);

  expect(boldSegments.map(({ text }) => text)).toEqual(['4', '2', '1', '2']);
});

it('ties each segment to its action', () => {
  const caption = describeScene(drawSet('pin-down'), 0);

  const passSegments = caption.filter(({ drawingIndices }) => drawingIndices.includes(2));

  expect(formatCaption(passSegments)).toBe('Then 1 passes to 2.');
});

it('never lets two numbers meet across a full stop in a starter play', () => {
  const captions = listStarterPlays().flatMap(({ createPlay }) => {
    const play = createPlay();
    return play.scenes.map((_, sceneIndex) => getCaptionText(play, sceneIndex));
  });

  expect(captions.filter((caption) => /\d\. x?\d/.test(caption))).toEqual([]);
});
