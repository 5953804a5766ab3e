import { expect, it } from 'vitest';

import { applyLineup } from '@/domain/play/applyLineup';
import { createPlay } from '@/domain/play/createPlay';
import { addScene } from '@/domain/play/sceneEdits';
import { buildSquad } from '@/tests/support/builders';

const COLOUR = '#22734f';
const horns = createPlay({ name: 'Horns', format: 'FIVE', formationId: 'horns', defenceId: 'man' });

/** Each description is a name, a position and an optional merit: "Ana PG 5". */
function buildPlayers(...descriptions: string[]) {
  return buildSquad({ playerNames: descriptions }).players.map((player) => {
    const [name, position, merit = 3] = player.name.split(' ');
    return { ...player, name, position, merit: Number(merit), number: player.number + 10 };
  });
}

function getNames(play, sceneIndex = 0) {
  return play.scenes[sceneIndex].tokens.slice(0, 5).map(({ label }) => label);
}

const regulars = buildPlayers('Ed C', 'Di PF', 'Cy SF', 'Bo SG', 'Ana PG');
const smallLineup = buildPlayers('Ana PG', 'Flo PG', 'Bo SG', 'Cy SF', 'Di PF');

it('puts the point guard on 1 and the centre on 5, in every scene', () => {
  const play = applyLineup(addScene(horns, 0), regulars, COLOUR);

  expect(getNames(play, 1)).toEqual(['Ana', 'Bo', 'Cy', 'Di', 'Ed']);
});

it("gives an attacker the player's number and the squad's colour", () => {
  const play = applyLineup(horns, regulars, COLOUR);

  expect(play.scenes[0].tokens[0]).toMatchObject({ number: 15, colour: COLOUR });
});

it('prefers the higher merit of two players at one position', () => {
  const play = applyLineup(horns, [...regulars, ...buildPlayers('Flo PG 5')], COLOUR);

  expect(getNames(play)).toEqual(['Flo', 'Bo', 'Cy', 'Di', 'Ed']);
});

it('moves each player up one position in a lineup with no centre', () => {
  const play = applyLineup(horns, smallLineup, COLOUR);

  expect(getNames(play)).toEqual(['Ana', 'Flo', 'Bo', 'Cy', 'Di']);
});

it('leaves the attackers for whom there is no player', () => {
  const play = applyLineup(horns, buildPlayers('Ed C', 'Bo SG'), COLOUR);

  expect(getNames(play)).toEqual(['', 'Bo', '', '', 'Ed']);
});

it('matches a second lineup to the same roles', () => {
  const play = applyLineup(applyLineup(horns, smallLineup, COLOUR), regulars, COLOUR);

  expect(play).toEqual(applyLineup(horns, regulars, COLOUR));
});

it('leaves the defenders and the ball unchanged', () => {
  const play = applyLineup(horns, regulars, COLOUR);

  expect(play.scenes[0].tokens.slice(5)).toEqual(horns.scenes[0].tokens.slice(5));
});
