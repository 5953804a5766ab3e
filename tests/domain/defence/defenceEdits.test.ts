import { describe, expect, it } from 'vitest';

import { getDistance } from '@/domain/geometry/points';
import { setAssignment, setDefence, setSwitching } from '@/domain/play/defenceEdits';
import { listAssignmentChoices } from '@/domain/play/defences';
import { addScene, duplicateScene } from '@/domain/play/sceneEdits';
import { switchFormat } from '@/domain/play/switchFormat';
import { addToken, removeToken, setTokenDetails } from '@/domain/play/tokenEdits';
import { flipPlay, moveToOtherHalf } from '@/domain/play/transformPlay';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { listActionSummaries } from '@/tests/support/actionQueries';
import { drawSet } from '@/tests/support/basketballSets';
import {
  buildDefendedPlay,
  buildFormationPlay,
  buildPressBreak,
} from '@/tests/support/defencePlays';
import { getStart, getToken, listDefenders, listMatchUps } from '@/tests/support/defenceQueries';

const manPlay = buildDefendedPlay('man');
const zonePlay = buildDefendedPlay('2-3');
const undefendedPlay = buildDefendedPlay('none');
const playWithDefenderArrow = drawStrokes(manPlay, 0, [
  ['ARROW_SOLID', getStart(manPlay, 'x4'), [24, 7.5]],
]);

describe('setDefence', () => {
  it('adds a defender for each attacker to every scene of a finished play', () => {
    const play = setDefence(addScene(drawSet('Spain'), 0), 'man');

    expect(listMatchUps(play, 1)).toEqual([1, 2, 3, 4, 5]);
  });

  it('leaves the actions as they were', () => {
    const play = drawSet('Spain');

    expect(listActionSummaries(setDefence(play, '2-3'))).toEqual(listActionSummaries(play));
  });

  it('guards neither a coach nor a cone', () => {
    const play = buildDefendedPlay('man', [[]], {
      players: { 1: 'left wing', 2: 'right wing' },
      coach: 'top',
      cones: ['key'],
      ballHolders: ['coach'],
    });

    expect(listMatchUps(play)).toEqual([1, 2]);
  });

  it("keeps an existing defender's details", () => {
    const details = { colour: '#112233', number: 9, label: 'Ada', position: null };
    const play = setTokenDetails(manPlay, getToken(manPlay, 'x2').id, details);

    expect(listDefenders(setDefence(play, '3-2'))[1]).toMatchObject(details);
  });

  it("keeps an existing defender's arrow", () => {
    expect(listActionSummaries(setDefence(playWithDefenderArrow, '2-3'))).toEqual(['x4 cut']);
  });

  it('matches a standing defender with the nearest attacker', () => {
    const play = addToken(undefendedPlay, 0, 'DEFENCE', [26, 2]);

    expect(listMatchUps(setDefence(play, 'man'))).toEqual([4, 1, 2, 3, 5]);
  });

  it('returns the same play for the defence that it already has', () => {
    expect(setDefence(zonePlay, '2-3')).toBe(zonePlay);
  });

  it('restores the play when the defence is removed', () => {
    expect(setDefence(setDefence(undefendedPlay, '1-3-1'), 'none')).toEqual(undefendedPlay);
  });

  it('keeps a defender who has an arrow when the defence is removed', () => {
    expect(listDefenders(setDefence(playWithDefenderArrow, 'none'))).toMatchObject([
      { number: 4, assignment: null },
    ]);
  });

  it('shows the full court for a press that starts outside the half in view', () => {
    expect(buildFormationPlay('empty', '2-2-1').courtSide).toBe('FULL');
  });

  it.each([
    {
      subject: 'a left-half play',
      play: { ...moveToOtherHalf(undefendedPlay), courtSide: 'LEFT' as const },
      expected: 'LEFT',
    },
    {
      subject: 'a half-court set on the full court',
      play: { ...undefendedPlay, courtSide: 'FULL' as const },
      expected: 'RIGHT',
    },
    {
      subject: 'a press break with no actions',
      play: buildFormationPlay('press-break', 'none'),
      expected: 'RIGHT',
    },
    {
      subject: 'a press break from right to left',
      play: moveToOtherHalf(buildPressBreak('none')),
      expected: 'LEFT',
    },
  ])('protects the $expected basket in $subject', ({ play, expected }) => {
    expect(setDefence(play, 'man').defence?.basketSide).toBe(expected);
  });
});

describe('setAssignment', () => {
  it('lets two defenders guard one attacker', () => {
    const play = setAssignment(manPlay, getToken(manPlay, 'x2').id, {
      attackerId: getToken(manPlay, '1').id,
    });

    expect(listMatchUps(play)).toEqual([1, 1, 3, 4, 5]);
  });

  it('exchanges slots with the teammate who had the chosen one', () => {
    const play = setAssignment(zonePlay, getToken(zonePlay, 'x1').id, { slotIndex: 4 });

    expect(listMatchUps(play)).toEqual(['slot 4', 'slot 1', 'slot 2', 'slot 3', 'slot 0']);
  });

  it('makes a defender react in a play with no defence', () => {
    const play = addToken(undefendedPlay, 0, 'DEFENCE', [26, 2]);

    const guardedPlay = setAssignment(play, getToken(play, 'x1').id, {
      attackerId: getToken(play, '1').id,
    });

    expect(getStart(guardedPlay, 'x1')).toEqual([20, 7.5]);
  });

  it('reaches a duplicated scene', () => {
    const play = setAssignment(duplicateScene(manPlay, 0), getToken(manPlay, 'x2').id, null);

    expect(listMatchUps(play, 1)).toEqual([1, null, 3, 4, 5]);
  });
});

it("offers a zone's slots, each attacker, and standing still", () => {
  const play = buildDefendedPlay('3-2', [[]], { players: { 1: 'top' } });

  const labels = listAssignmentChoices(play, getToken(play, 'x1').id).map(({ label }) => label);

  expect(labels).toEqual([
    'Top',
    'Right wing',
    'Left wing',
    'Left post',
    'Right post',
    'Guard 1',
    'Stand still',
  ]);
});

it('undoes a switch in a duplicated scene when switching is turned off', () => {
  const play = setSwitching(setDefence(addScene(drawSet('pick-and-roll'), 0), 'man'), true);

  expect(listMatchUps(setSwitching(duplicateScene(play, 1), false), 2)).toEqual([1, 2, 3, 4, 5]);
});

describe('adding and removing players', () => {
  it('gives a new defender the unguarded attacker', () => {
    const play = removeToken(manPlay, getToken(manPlay, 'x3').id);

    expect(listMatchUps(addToken(play, 0, 'DEFENCE', [25, 12]))).toEqual([1, 2, 4, 5, 3]);
  });

  it("gives a new defender the zone's open slot", () => {
    const play = removeToken(zonePlay, getToken(zonePlay, 'x3').id);

    expect(listMatchUps(addToken(play, 0, 'DEFENCE', [25, 12])).at(-1)).toBe('slot 2');
  });

  it("makes a helper of a removed attacker's defender", () => {
    expect(listMatchUps(removeToken(manPlay, getToken(manPlay, '5').id))).toEqual([
      1,
      2,
      3,
      4,
      'slot 4',
    ]);
  });

  it('has the nearest helper pick up a new attacker', () => {
    const play = addToken(buildFormationPlay('empty', 'man'), 0, 'OFFENCE', [21, 13]);

    expect(listMatchUps(play)).toEqual(['slot 0', 1, 'slot 2', 'slot 3', 'slot 4']);
  });

  it('leaves a standing defender standing when an attacker is added', () => {
    const play = setAssignment(manPlay, getToken(manPlay, 'x5').id, null);

    expect(listMatchUps(addToken(play, 0, 'OFFENCE', [24, 10]))).toEqual([1, 2, 3, 4, null]);
  });
});

describe.each(['man', '2-3', '3-2', '1-3-1', '1-2-1-1', '2-2-1'] as const)('%s', (defenceId) => {
  const play = buildDefendedPlay(defenceId, [[]], { ballHolders: [2] });

  it('mirrors each defender in a flip', () => {
    const flippedPlay = flipPlay(play);

    for (const { number, x, y } of listDefenders(play)) {
      expect(getDistance(getStart(flippedPlay, `x${number}`), [x, 15 - y])).toBeLessThan(0.02);
    }
  });

  it('takes each defender to the other half', () => {
    const movedPlay = moveToOtherHalf(play);

    for (const { number, x, y } of listDefenders(play)) {
      expect(getDistance(getStart(movedPlay, `x${number}`), [28 - x, 15 - y])).toBeLessThan(0.02);
    }
  });

  it('is man-to-man in 3x3', () => {
    expect(listMatchUps(switchFormat(play, 'THREE').play)).toEqual([1, 2, 3, 4, 5]);
  });
});
