import { describe, expect, it } from 'vitest';

import { backUpLibrary } from '@/store/backup/backUpLibrary';
import { playAdded, playRemoved } from '@/store/plays/playsSlice';
import {
  createBackedUpPhone,
  createSecondPhone,
  downloadAndRestoreBackup,
} from '@/tests/support/backupPhones';
import { buildPlay } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

const play = buildPlay();

describe('the first backup', () => {
  it('uploads the library and no device state', async () => {
    const { api, backupCode } = await createBackedUpPhone({ plays: [play], isPro: true });

    expect(api.backups.get(backupCode)?.document).toEqual({
      version: 2,
      squads: [],
      players: [],
      games: [],
      lineupCells: [],
      plays: [play],
      collections: [],
      formations: [],
      links: [],
    });
  });

  it('keeps the code out of plain storage', async () => {
    const { services, backupCode } = await createBackedUpPhone({ plays: [play] });

    expect([...services.storage.values.values()].join()).not.toContain(backupCode);
  });

  it('keeps the code of an upload whose response is lost', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    services.api.isResponseLost = true;

    await store.dispatch(backUpLibrary());

    expect([...services.api.backups.keys()]).toEqual([
      services.secureStorage.values.get('backupCode'),
    ]);
  });

  it('uploads nothing if the new code cannot be stored', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    services.secureStorage.failWrites();

    await store.dispatch(backUpLibrary());

    expect(services.api.backups.size).toBe(0);
  });
});

describe('a later backup', () => {
  it('uploads under the same code after a relaunch', async () => {
    const { services, backupCode } = await createBackedUpPhone({ plays: [play] });
    const { store } = await createTestStore({ services });

    const outcome = await store.dispatch(backUpLibrary());

    expect(outcome).toEqual({ kind: 'uploaded', backupCode, isFirstBackup: false });
  });

  it('does not replace a code that it fails to read', async () => {
    const { store, services, backupCode } = await createBackedUpPhone({ plays: [play] });
    services.secureStorage.failReads();

    await store.dispatch(backUpLibrary());

    expect(services.secureStorage.values.get('backupCode')).toBe(backupCode);
  });

  it.each([
    'offline',
    'timeout',
    'unauthorized',
    'preconditionFailed',
    'tooLarge',
    'rateLimited',
    'serverError',
  ] as const)('changes no state when the request fails with %s', async (kind) => {
    const { store, api } = await createBackedUpPhone({ plays: [play] });
    const previousState = store.getState();
    api.failure = { kind };

    await store.dispatch(backUpLibrary());

    expect(store.getState()).toBe(previousState);
  });

  it('refuses a library that a restore would reject', async () => {
    const { store } = await createBackedUpPhone({ plays: [play] });
    store.dispatch(playAdded(buildPlay({ name: '' })));

    const outcome = await store.dispatch(backUpLibrary());

    expect(outcome).toEqual({ kind: 'failed', failure: { kind: 'invalidLibrary' } });
  });

  it('requires confirmation when the library is empty', async () => {
    const { store } = await createBackedUpPhone({ plays: [play] });
    store.dispatch(playRemoved(play.id));

    const outcome = await store.dispatch(backUpLibrary());

    expect(outcome).toMatchObject({ kind: 'confirmationRequired', risk: 'emptyLibrary' });
  });

  it('requires confirmation when a play is unreadable', async () => {
    const { services } = await createBackedUpPhone({ plays: [play, buildPlay()] });
    services.storage.values.set(`records/1/plays/${play.id}`, '{');
    const { store } = await createTestStore({ services });

    const outcome = await store.dispatch(backUpLibrary());

    expect(outcome).toMatchObject({ kind: 'confirmationRequired', risk: 'unreadableRecords' });
  });
});

describe('two phones with one code', () => {
  async function createPhonePair() {
    const first = await createBackedUpPhone({ plays: [play] });
    const second = await createSecondPhone(first.api);
    await downloadAndRestoreBackup(second.store, first.backupCode);
    return { first, second };
  }

  it("reports a conflict to the phone that has not seen the other's backup", async () => {
    const { first, second } = await createPhonePair();
    await second.store.dispatch(backUpLibrary());

    const outcome = await first.store.dispatch(backUpLibrary());

    expect(outcome.kind).toBe('conflict');
  });

  it("keeps the other phone's backup after a conflict", async () => {
    const addedPlay = buildPlay();
    const { first, second } = await createPhonePair();
    second.store.dispatch(playAdded(addedPlay));
    await second.store.dispatch(backUpLibrary());

    await first.store.dispatch(backUpLibrary());

    expect(first.api.backups.get(first.backupCode)?.document).toMatchObject({
      plays: [play, addedPlay],
    });
  });

  it('accepts one of two concurrent backups', async () => {
    const { first, second } = await createPhonePair();

    const outcomes = await Promise.all([
      first.store.dispatch(backUpLibrary()),
      second.store.dispatch(backUpLibrary()),
    ]);

    expect(outcomes.map((outcome) => outcome.kind).sort()).toEqual(['conflict', 'uploaded']);
  });

  it('reports a conflict after a reinstall that kept the code in the keychain', async () => {
    const { services } = await createBackedUpPhone({ plays: [play] });
    services.storage.values.clear();
    const { store } = await createTestStore({ services });

    const outcome = await store.dispatch(backUpLibrary());

    expect(outcome.kind).toBe('conflict');
  });
});
