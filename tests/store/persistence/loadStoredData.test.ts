import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { flushAutosave } from '@/store/persistence/autosave';
import { loadStoredData } from '@/store/persistence/loadStoredData';
import { playAdded } from '@/store/plays/playsSlice';
import { buildCollection, buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { seedServices } from '@/tests/support/seedServices';

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.restoreAllMocks();
});

it('loads an empty library on a fresh install', async () => {
  const { store } = await createTestStore();

  expect(store.getState().persistence).toMatchObject({
    loadStatus: 'loaded',
    unreadableRecords: [],
    hasSaveFailed: false,
  });
});

describe('a failed read', () => {
  async function createStoreWithFailingReads(play = buildPlay()) {
    const services = await seedServices({ plays: [play] });
    services.storage.failReads();
    return createTestStore({ services });
  }

  it('is reported, and not treated as an empty library', async () => {
    const { store } = await createStoreWithFailingReads();

    expect(store.getState().persistence.loadStatus).toBe('failed');
  });

  it('is reported when the keys are listed but no value can be read', async () => {
    const play = buildPlay();
    const services = await seedServices({ plays: [play] });
    services.storage.unreadableKeys.add(services.storage.getRecordKey(play.id));

    const { store } = await createTestStore({ services });

    expect(store.getState().persistence.loadStatus).toBe('failed');
  });

  it('is reported when the generation pointer is not an integer', async () => {
    const services = await seedServices({ plays: [buildPlay()] });
    services.storage.values.set('activeGeneration', '?');

    const { store } = await createTestStore({ services });

    expect(store.getState().persistence.loadStatus).toBe('failed');
  });

  it('keeps autosave off', async () => {
    const { store, services } = await createStoreWithFailingReads();

    store.dispatch(playAdded(buildPlay()));
    await store.dispatch(flushAutosave());

    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('can be retried', async () => {
    const play = buildPlay();
    const { store, services } = await createStoreWithFailingReads(play);
    services.storage.clearFailures();

    await store.dispatch(loadStoredData());

    expect(store.getState().plays).toEqual({ [play.id]: play });
  });
});

describe.each([
  { description: 'truncated JSON', text: '{"version":1,"data":{"na', kind: 'damaged' },
  { description: 'no version', text: JSON.stringify(buildPlay()), kind: 'damaged' },
  {
    description: 'an invalid field',
    text: JSON.stringify({ version: 1, data: buildPlay({ scenes: [] }) }),
    kind: 'damaged',
  },
  { description: 'a newer version', text: '{"version":3,"frames":[]}', kind: 'newerVersion' },
])('a record with $description', ({ text, kind }) => {
  const unreadablePlay = buildPlay();
  const validPlay = buildPlay();

  async function createStoreWithRecord() {
    const services = await seedServices({ plays: [validPlay, unreadablePlay] });
    services.storage.values.set(services.storage.getRecordKey(unreadablePlay.id), text);
    return createTestStore({ services });
  }

  it('is reported', async () => {
    const { store } = await createStoreWithRecord();

    expect(store.getState().persistence.unreadableRecords).toMatchObject([{ failure: { kind } }]);
  });

  it('does not stop the other records from loading', async () => {
    const { store } = await createStoreWithRecord();

    expect(store.getState().plays).toEqual({ [validPlay.id]: validPlay });
  });

  it('stays in storage after a later save', async () => {
    const { store, services } = await createStoreWithRecord();

    store.dispatch(playAdded(buildPlay()));
    await store.dispatch(flushAutosave());

    expect([...services.storage.values.values()]).toContain(text);
  });
});

it('loads the other records when the read of one value fails', async () => {
  const [unreadablePlay, validPlay] = [buildPlay(), buildPlay()];
  const services = await seedServices({ plays: [unreadablePlay, validPlay] });
  services.storage.unreadableKeys.add(services.storage.getRecordKey(unreadablePlay.id));

  const { store } = await createTestStore({ services });

  expect(store.getState().plays).toEqual({ [validPlay.id]: validPlay });
});

describe('after an interrupted multi-record write', () => {
  it('omits a game whose squad is gone', async () => {
    const { store } = await createTestStore({ games: [buildGame(buildSquad())] });

    expect(store.getState().games).toEqual({});
  });

  it('removes a deleted player from the availability, starters and lineups of a game', async () => {
    const squad = buildSquad({ playerCount: 2 });
    const [deletedId, keptId] = squad.players.map((player) => player.id);
    const game = buildGame(squad, {
      periods: 1,
      starterIds: [deletedId, keptId],
      lineups: [[deletedId, keptId]],
    });

    const { store } = await createTestStore({
      squads: [{ ...squad, players: squad.players.slice(1) }],
      games: [game],
    });

    expect(store.getState().games[game.id]).toMatchObject({
      availableIds: [keptId],
      starterIds: [keptId],
      lineups: [[keptId]],
    });
  });

  it("omits a collection's play that is gone", async () => {
    const collection = buildCollection([buildPlay()]);

    const { store } = await createTestStore({ collections: [collection] });

    expect(store.getState().collections[collection.id].playIds).toEqual([]);
  });
});

it('keeps the games of an unreadable squad in storage', async () => {
  const squad = buildSquad();
  const game = buildGame(squad);
  const services = await seedServices({ squads: [squad], games: [game] });
  services.storage.values.set(services.storage.getRecordKey(squad.id), '{"version":3}');
  const { store } = await createTestStore({ services });

  await store.dispatch(flushAutosave());

  expect([...services.storage.values.keys()].join()).toContain(game.id);
});
