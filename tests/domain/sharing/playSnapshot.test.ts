import { describe, expect, it } from 'vitest';

import { playSnapshotSchema } from '@/domain/schemas/play';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';
import { buildDrawing, buildPlay, buildScene, buildToken } from '@/tests/support/builders';

describe('createPlaySnapshot', () => {
  const tokens = [buildToken({ label: 'Sam', position: 'PF' })];
  const play = buildPlay({
    tags: ['Zone'],
    scenes: [
      buildScene({ order: 0, tokens, drawings: [buildDrawing()], note: '4 pins down' }),
      buildScene({ order: 1, tokens }),
    ],
  });

  it('holds every field of the snapshot schema and no other', () => {
    expect(createPlaySnapshot(play)).toStrictEqual(
      playSnapshotSchema.parse({ version: 2, ...play }),
    );
  });
});
