import fc from 'fast-check';

import { createId } from '@/domain/ids';
import type { SquadRecord } from '@/domain/schemas/squad';

import { buildGame, buildSquad } from './builders';
import { playArbitrary } from './playArbitraries';
import { buildLink } from './sharingBuilders';

const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 15 });

const squadArbitrary = fc
  .record({ name: nameArbitrary, isSeasonBalanced: fc.boolean(), playerCount: fc.nat(12) })
  .map(buildSquad);

function createGameArbitrary(squad: SquadRecord) {
  return fc
    .record({
      opponent: nameArbitrary,
      periods: fc.integer({ min: 1, max: 8 }),
      blockCount: fc.integer({ min: 1, max: 4 }),
      availableIds: fc.subarray(squad.players.map((player) => player.id)),
    })
    .chain((settings) => {
      const { periods, blockCount, availableIds } = settings;
      const columnCount = periods * blockCount;
      const columnIndex = fc.nat(columnCount - 1);
      const lineup = fc.shuffledSubarray(availableIds, {
        maxLength: Math.min(5, availableIds.length),
      });
      return fc
        .record({
          starterIds: lineup,
          playerRanges: fc
            .tuple(lineup, columnIndex)
            .map(([ids, firstColumnIndex]) =>
              Object.fromEntries(
                ids.map((id) => [id, { firstColumnIndex, lastColumnIndex: columnCount - 1 }]),
              ),
            ),
          firstBalancedColumnIndex: columnIndex,
          lineups: fc.array(lineup, { minLength: columnCount, maxLength: columnCount }),
        })
        .map((plan) => buildGame(squad, { ...settings, ...plan }));
    });
}

const seasonArbitrary = squadArbitrary.chain((squad) =>
  fc.array(createGameArbitrary(squad), { maxLength: 3 }).map((games) => ({ squad, games })),
);

/** A library, as the seed options of `createTestStore`. */
export const librarySeedArbitrary = fc
  .tuple(fc.array(playArbitrary, { maxLength: 4 }), fc.array(seasonArbitrary, { maxLength: 3 }))
  .map(([plays, seasons]) => ({
    plays,
    squads: seasons.map((season) => season.squad),
    games: seasons.flatMap((season) => season.games),
    collections: plays.map(({ id, name, updatedAt }) => ({
      id: createId(),
      name,
      playIds: [id],
      updatedAt,
    })),
    formations: plays.map(({ name, format, courtSide, scenes }) => ({
      id: createId(),
      name,
      format,
      courtSide,
      tokens: scenes[0].tokens,
    })),
    links: plays.map(({ name }) => buildLink({ title: name, publicId: null })),
  }));
