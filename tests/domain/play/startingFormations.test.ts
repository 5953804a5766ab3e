import { expect, it } from 'vitest';

import { createPlay } from '@/domain/play/createPlay';
import {
  captureFormation,
  createFormationPlay,
  listFormations,
} from '@/domain/play/startingFormations';
import { playSchema } from '@/domain/schemas/play';
import { buildSetPlay } from '@/tests/support/sceneBuilders';

const horns = createPlay({ name: 'Horns', format: 'FIVE', formationId: 'horns', defenceId: '2-3' });

function countDefenders({ tokens }) {
  return tokens.filter(({ kind }) => kind === 'DEFENCE').length;
}

it('leaves reacting defenders out of a saved formation', () => {
  expect(countDefenders(captureFormation(horns, 0, 'Mine', {}))).toBe(0);
});

it('keeps defenders who stand still in a saved formation', () => {
  const play = buildSetPlay({ defenders: [[23, 7.5]] });

  expect(countDefenders(captureFormation(play, 0, 'Mine', {}))).toBe(1);
});

it('offers a saved formation only in its own format', () => {
  const formation = captureFormation(horns, 0, 'Mine', {});

  expect(listFormations('THREE', { [formation.id]: formation })).not.toContain(formation);
});

it('makes a valid play of a saved formation and a defence', () => {
  const defence = { defenceId: 'man', isSwitchingEnabled: true } as const;

  const play = createFormationPlay(captureFormation(horns, 0, 'Mine', {}), defence);

  expect(playSchema.parse(play)).toMatchObject({ name: 'Mine', defence });
});
