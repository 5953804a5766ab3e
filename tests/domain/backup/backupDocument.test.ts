import { describe, expect, it } from 'vitest';

import { createBackupDocument } from '@/domain/backup/backupDocument';
import { parseBackupDocument } from '@/domain/backup/parseBackupDocument';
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
  it('returns the library that the document was created from', async () => {
    expect(await parseBackupDocument(document)).toEqual({
      ok: true,
      value: { library, repairs: [] },
    });
  });

  it('leaves an off-court cell out of the lineups', async () => {
    const result = await parseBackupDocument({
      ...document,
      lineupCells: [{ ...cell, onCourt: false }],
    });

    expect(result.value.library.games[game.id].lineups).toEqual([[], []]);
  });

  it('reports a newer version, whatever its other fields are', async () => {
    expect(await parseBackupDocument({ version: 3 })).toMatchObject({
      failure: { kind: 'newerVersion' },
    });
  });

  it.each([
    ['no version', { version: undefined }, 'version'],
    ['a missing array', { plays: undefined }, 'plays'],
    ['an invalid play', { plays: [{ ...play, scenes: [] }] }, `“${play.name}”, scenes`],
    ['a repeated id', { plays: [play, play] }, 'plays'],
    ['a player and a game without a squad', { squads: [] }, 'players.0'],
    ['an unknown starter', { games: [{ ...game, starterIds: [createId()] }] }, 'games.0'],
    ['a cell without a game', { games: [] }, 'lineupCells.0'],
    [
      'a cell with an unknown player',
      { lineupCells: [{ ...cell, playerId: createId() }] },
      'lineupCells.0',
    ],
    ['a cell after the last period', { lineupCells: [{ ...cell, period: 3 }] }, 'lineupCells.0'],
  ])('names the damage in a document with %s', async (_description, overrides, path) => {
    const result = await parseBackupDocument({ ...document, ...overrides });

    expect(result.failure).toEqual({
      kind: 'damaged',
      detail: expect.stringContaining(`${path}: `),
    });
  });
});

describe('a document that breaks a rule of the app', () => {
  const players = document.players.map((player, index) =>
    index < 2 ? { ...player, number: 77 } : player,
  );

  it('keeps both players who share a number, and renumbers the second', async () => {
    const result = await parseBackupDocument({ ...document, players });

    expect(result.value.library.squads[squad.id].players).toEqual(
      players.with(1, { ...players[1], number: 99 }),
    );
  });

  it('reports the renumbered player', async () => {
    const result = await parseBackupDocument({ ...document, players });

    expect(result.value.repairs).toEqual([
      expect.stringContaining(`${players[1].name} becomes 99`),
    ]);
  });

  it('lists a repeated lineup cell once', async () => {
    const result = await parseBackupDocument({ ...document, lineupCells: [cell, cell] });

    expect(result.value.library.games[game.id].lineups).toEqual(game.lineups);
  });

  it('makes an on-court player available', async () => {
    const result = await parseBackupDocument({
      ...document,
      games: [{ ...game, availableIds: [] }],
    });

    expect(result.value.library.games[game.id].availableIds).toEqual([playerId]);
  });
});
