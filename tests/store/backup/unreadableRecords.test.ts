import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { FakeStorage } from '@/dev/fakes/fakeStorage';
import { encodeRecord } from '@/services/storage/recordFormat';
import { selectUnreadableItemCount } from '@/store/persistence/persistenceSlice';
import {
  createBackedUpDevice,
  createSecondDevice,
  downloadAndRestoreBackup,
} from '@/tests/support/backupDevices';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

const NEWER_TEXT = '{"version":99,"data":{}}';
const backedUpPlay = buildPlay();
const localPlay = buildPlay();
const squad = buildSquad();
const game = buildGame(squad);

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.restoreAllMocks();
});

function replaceText(storage: FakeStorage, id: string, text: string) {
  storage.values.set(storage.getRecordKey(id), text);
}

/** Launches on storage that `changeStorage` has altered, and restores a backup of one play twice. */
async function restoreOverStorage(changeStorage: (storage: FakeStorage) => void) {
  const { api, backupCode } = await createBackedUpDevice({ plays: [backedUpPlay] });
  const seed = { plays: [backedUpPlay, localPlay], squads: [squad], games: [game] };
  const { services } = await createSecondDevice(api, seed);
  changeStorage(services.storage);
  const { store } = await createTestStore({ services });
  await downloadAndRestoreBackup(store, backupCode);
  await downloadAndRestoreBackup(store, backupCode);
  return { store, services, storedTexts: [...services.storage.values.values()] };
}

describe.each([
  ['damaged', '{"version":2,"data":{"na'],
  ['newer', NEWER_TEXT],
])('a restore over a %s record', (_description, text) => {
  it.each([
    ['lacks', localPlay],
    ['has', backedUpPlay],
  ])('keeps it in storage when the backup %s its id', async (_verb, { id }) => {
    const { storedTexts } = await restoreOverStorage((storage) => replaceText(storage, id, text));

    expect(storedTexts).toContain(text);
  });

  it('still reports it when the backup lacks its id', async () => {
    const { store } = await restoreOverStorage((storage) =>
      replaceText(storage, localPlay.id, text),
    );

    expect(selectUnreadableItemCount(store.getState())).toBe(1);
  });

  it("opens the backup's copy of it", async () => {
    const { services } = await restoreOverStorage((storage) =>
      replaceText(storage, backedUpPlay.id, text),
    );

    const { store } = await createTestStore({ services });
    expect(store.getState().plays[backedUpPlay.id]).toEqual(backedUpPlay);
  });
});

describe('a restore', () => {
  it('keeps a record whose read fails', async () => {
    const { storedTexts } = await restoreOverStorage((storage) =>
      storage.unreadableKeys.add(storage.getRecordKey(localPlay.id)),
    );

    expect(storedTexts).toContain(encodeRecord(localPlay));
  });

  it('keeps a kind of record that only a newer version has', async () => {
    const { storedTexts } = await restoreOverStorage((storage) =>
      storage.values.set(storage.getRecordKey(localPlay.id).replace('plays', 'drills'), NEWER_TEXT),
    );

    expect(storedTexts).toContain(NEWER_TEXT);
  });

  it('keeps the games of an unreadable squad for when the squad opens again', async () => {
    const { services } = await restoreOverStorage((storage) =>
      replaceText(storage, squad.id, NEWER_TEXT),
    );

    replaceText(services.storage, squad.id, encodeRecord(squad));

    const { store } = await createTestStore({ services });
    expect(store.getState().games).toEqual({ [game.id]: game });
  });
});
