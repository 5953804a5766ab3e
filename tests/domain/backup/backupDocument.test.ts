import { describe, expect, it } from 'vitest';

import { createBackupDocument, parseBackupDocument } from '@/domain/backup/backupDocument';
import { createId } from '@/domain/ids';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';

const play = buildPlay();
const squad = buildSquad();
const playerId = squad.players[0].id;
const game = buildGame(squad, { periods: 2, lineups: [[], [playerId]] });
const cell = { gameId: game.id, period: 2, playerId, onCourt: true };
const library = {
  plays: { [play.id]: play },
  squads: { [squad.id]: squad },
  games: { [game.id]: game },
  collections: {},
  formations: {},
  links: {},
};
const document = createBackupDocument(library);

it('lists each on-court player as a lineup cell whose period counts from 1', () => {
  expect(document.lineupCells).toEqual([cell]);
});

describe('parseBackupDocument', () => {
  it('returns the library that the document was created from', () => {
    expect(parseBackupDocument(document)).toEqual({ ok: true, library });
  });

  it('leaves an off-court cell out of the lineups', () => {
    const result = parseBackupDocument({ ...document, lineupCells: [{ ...cell, onCourt: false }] });

    expect(result).toMatchObject({ library: { games: { [game.id]: { lineups: [[], []] } } } });
  });

  it('reports a newer version, whatever its other fields are', () => {
    expect(parseBackupDocument({ version: 3 })).toEqual({ ok: false, reason: 'newerVersion' });
  });

  it.each([
    ['no version', { version: undefined }],
    ['a missing array', { plays: undefined }],
    ['an invalid play', { plays: [{ ...play, scenes: [] }] }],
    ['a repeated id', { plays: [play, play] }],
    ['a player and a game without a squad', { squads: [] }],
    ['an unknown starter', { games: [{ ...game, starterIds: [createId()] }] }],
    ['a cell without a game', { games: [] }],
    ['a cell with an unknown player', { lineupCells: [{ ...cell, playerId: createId() }] }],
    ['a cell after the last period', { lineupCells: [{ ...cell, period: 3 }] }],
  ])('reports a document with %s as damaged', (_description, overrides) => {
    const result = parseBackupDocument({ ...document, ...overrides });

    expect(result).toEqual({ ok: false, reason: 'damaged' });
  });
});
