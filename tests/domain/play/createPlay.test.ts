import { describe, expect, it } from 'vitest';

import { getTokenPosition } from '@/domain/actions/sceneState';
import { getDistance } from '@/domain/geometry/points';
import {
  createLineupPlay,
  createPlay,
  duplicatePlay,
  createUniqueName,
} from '@/domain/play/createPlay';
import { DEFENCES } from '@/domain/play/defences';
import { FORMATIONS } from '@/domain/play/formations';
import { playSchema } from '@/domain/schemas/play';
import { buildPlay } from '@/tests/support/builders';
import { buildPublishedPlay } from '@/tests/support/sharingBuilders';

const NEW_PLAY_OPTIONS = (['FIVE', 'THREE'] as const).flatMap((format) =>
  FORMATIONS[format].flatMap((formation) =>
    DEFENCES[format].map((defence) => ({
      name: 'Play',
      format,
      formationId: formation.id,
      defenceId: defence.id,
    })),
  ),
);

describe.each(NEW_PLAY_OPTIONS)('$format $formationId against $defenceId', (options) => {
  it('is a valid play', () => {
    expect(playSchema.safeParse(createPlay(options)).error).toBeUndefined();
  });

  it('has no overlapping players', () => {
    const positions = createPlay(options)
      .scenes[0].tokens.filter(({ kind }) => kind !== 'BALL')
      .map(getTokenPosition);

    const distances = positions.flatMap((first, index) =>
      positions.slice(index + 1).map((second) => getDistance(first, second)),
    );

    expect(Math.min(...distances)).toBeGreaterThan(1.15);
  });
});

describe('createLineupPlay', () => {
  const players = [
    { number: 21, name: 'Noor', position: 'C' as const },
    { number: 4, name: 'Maya', position: 'PG' as const },
    { number: 9, name: 'Ines', position: 'SF' as const },
  ];
  const play = createLineupPlay({ name: 'P1', format: 'THREE', colour: '#22734f', players });
  const { tokens } = play.scenes[0];

  it('gives the ball to the point guard', () => {
    expect(tokens.find(({ id }) => id === tokens.at(-1).holderId).label).toBe('Maya');
  });

  it("gives every player the squad's colour", () => {
    const attackers = tokens.filter(({ kind }) => kind === 'OFFENCE');

    expect(attackers.map(({ colour }) => colour)).toEqual(Array(3).fill('#22734f'));
  });
});

it('makes a duplicate unpublished', () => {
  const play = buildPublishedPlay();

  expect(duplicatePlay(play)).toMatchObject({ publicId: null, publishedAt: null });
});

it('shortens the name of a duplicate without splitting an emoji', () => {
  expect(duplicatePlay(buildPlay({ name: '🏀'.repeat(30) })).name).toBe(`${'🏀'.repeat(27)} copy`);
});

it('numbers a default name that is already in use', () => {
  expect(createUniqueName('Horns', ['Horns', 'Horns 2'])).toBe('Horns 3');
});
