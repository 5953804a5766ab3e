import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createSquadPlayer } from '@/domain/squad/createSquad';
import { selectPlayerGameCount } from '@/store/games/gameSelectors';
import {
  playerChanged,
  playerRemoved,
  playersAdded,
  squadChanged,
  squadRemoved,
} from '@/store/squads/squadsSlice';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { buildPlannedGame } from '@/tests/support/gameBuilders';

const NOW = new Date(2027, 0, 7, 12);
const squad = buildSquad();
const [player] = squad.players;

beforeEach(() => vi.useFakeTimers({ now: NOW, toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

it('stamps a changed squad with the current time', async () => {
  const { store } = await createTestStore({ squads: [squad] });

  store.dispatch(squadChanged({ squadId: squad.id, name: 'Park Crew' }));

  const expected = { ...squad, name: 'Park Crew', updatedAt: NOW.toISOString() };
  expect(store.getState().squads[squad.id]).toEqual(expected);
});

it('replaces only the changed player', async () => {
  const { store } = await createTestStore({ squads: [squad] });

  store.dispatch(playerChanged({ ...player, merit: 5 }));

  const expected = [{ ...player, merit: 5 }, ...squad.players.slice(1)];
  expect(store.getState().squads[squad.id].players).toEqual(expected);
});

it.each([
  ['a later game', true, '2027-01-09'],
  ['a game today', true, '2027-01-07'],
  ['a past game', false, '2027-01-06'],
])('sets the availability of a new player in %s to %s', async (_description, expected, date) => {
  const game = buildGame(squad, { date });
  const { store } = await createTestStore({ squads: [squad], games: [game] });
  const newPlayer = createSquadPlayer(squad.id, {
    number: 30,
    name: 'Sam',
    position: 'C',
    merit: 3,
  });

  store.dispatch(playersAdded({ squadId: squad.id, players: [newPlayer] }));

  expect(store.getState().games[game.id].availableIds.includes(newPlayer.id)).toBe(expected);
});

describe('removing a player', () => {
  const game = buildPlannedGame(squad, [[1, 2], [1]], { starterIds: [player.id] });
  const gameWithoutPlayer = buildGame(squad, { availableIds: [] });
  const library = { squads: [squad], games: [game, gameWithoutPlayer] };

  it('leaves no reference to the player in any game', async () => {
    const { store } = await createTestStore(library);

    store.dispatch(playerRemoved({ squadId: squad.id, playerId: player.id }));

    expect(JSON.stringify(store.getState().games[game.id])).not.toContain(player.id);
  });

  it('counts only the games in which the player is available', async () => {
    const { store } = await createTestStore(library);

    expect(selectPlayerGameCount(store.getState(), player.id)).toBe(1);
  });
});

describe('removing a squad', () => {
  it('deletes its games and no others', async () => {
    const otherSquad = buildSquad();
    const otherGame = buildGame(otherSquad);
    const { store } = await createTestStore({
      squads: [squad, otherSquad],
      games: [buildGame(squad), otherGame],
    });

    store.dispatch(squadRemoved(squad.id));

    expect(Object.keys(store.getState().games)).toEqual([otherGame.id]);
  });

  it('leaves plays as they are', async () => {
    const play = buildPlay();
    const { store } = await createTestStore({ squads: [squad], plays: [play] });

    store.dispatch(squadRemoved(squad.id));

    expect(store.getState().plays).toEqual({ [play.id]: play });
  });
});
