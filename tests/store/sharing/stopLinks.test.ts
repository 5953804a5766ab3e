import { afterEach, describe, expect, it, vi } from 'vitest';

import { flushAutosave } from '@/store/persistence/autosave';
import { retryPendingStops, stopLinks } from '@/store/sharing/stopLinks';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  createPublishedDevice,
  createSharingDevice,
  LINK_KINDS,
} from '@/tests/support/sharingDevice';

afterEach(() => vi.useRealTimers());

describe.each(LINK_KINDS)("stopping a %s's link", (kind) => {
  it("deletes the server's copy and the record", async () => {
    const { store, api, getLink } = await createPublishedDevice(kind);

    await store.dispatch(stopLinks([getLink()]));

    expect(api.links.size).toBe(0);
    expect(store.getState().links).toEqual({});
  });

  it('succeeds if the link is already gone', async () => {
    const { store, api, getLink } = await createPublishedDevice(kind);
    api.links.clear();

    expect((await store.dispatch(stopLinks([getLink()]))).ok).toBe(true);
  });

  it('is retried after a relaunch if the device was offline', async () => {
    const { store, services, api, getLink } = await createPublishedDevice(kind);
    api.failure = { kind: 'offline' };
    await store.dispatch(stopLinks([getLink()]));
    await store.dispatch(flushAutosave());
    api.failure = null;
    const nextLaunch = await createTestStore({ services });

    await nextLaunch.store.dispatch(retryPendingStops());

    expect(api.links.size).toBe(0);
  });

  it('is not undone by sharing again while it is pending', async () => {
    const { store, api, getLink, publishSubject } = await createPublishedDevice(kind);
    const stoppedLink = getLink();
    api.failure = { kind: 'offline' };
    await store.dispatch(stopLinks([stoppedLink]));
    api.failure = null;

    await publishSubject('showNames');

    expect(api.links.has(stoppedLink.publicId)).toBe(false);
  });
});

describe.each(LINK_KINDS)('deleting a %s leaves no copy', (kind) => {
  it('when it is shared', async () => {
    const { store, api, deletion } = await createPublishedDevice(kind);

    await store.dispatch(deletion);

    expect(api.links.size).toBe(0);
  });

  it("when the first publish's response was lost", async () => {
    const { store, api, deletion, publishSubject } = await createSharingDevice(kind);
    api.isResponseLost = true;
    await publishSubject('showNames');
    api.isResponseLost = false;

    await store.dispatch(deletion);

    expect(api.links.size).toBe(0);
  });

  it('when the app was killed before it stored the public id', async () => {
    const { services, api, deletion } = await createPublishedDevice(kind);
    const nextLaunch = await createTestStore({ services });

    await nextLaunch.store.dispatch(deletion);

    expect(api.links.size).toBe(0);
  });

  it('when the stop reaches the server before the first publish', async () => {
    const { store, api, deletion, publishSubject } = await createSharingDevice(kind);
    const createLink = api.createLink.bind(api);
    vi.spyOn(api, 'createLink').mockImplementation(async (...parameters) => {
      await store.dispatch(deletion);
      return createLink(...parameters);
    });

    await publishSubject('showNames');

    expect(api.links.size).toBe(0);
  });

  it('when a publish that timed out is stored after the stop', async () => {
    const { store, api, deletion, publishSubject } = await createSharingDevice(kind);
    const createLink = vi.spyOn(api, 'createLink');
    createLink.mockResolvedValueOnce({ ok: false, failure: { kind: 'timeout' } });
    await publishSubject('showNames');
    await store.dispatch(deletion);
    await api.createLink(...createLink.mock.lastCall);

    await store.dispatch(retryPendingStops());

    expect(api.links.size).toBe(0);
  });
});

it('drops the record of a link that never reached the server a minute after its stop', async () => {
  const { store, api, deletion, publishSubject } = await createSharingDevice('play');
  api.failure = { kind: 'offline' };
  await publishSubject('showNames');
  api.failure = null;
  await store.dispatch(deletion);
  vi.setSystemTime(Date.now() + 60_000);

  await store.dispatch(retryPendingStops());

  expect(store.getState().links).toEqual({});
});

it('marks a play as not shared while its stop is pending', async () => {
  const { store, api, play, getLink } = await createPublishedDevice('play');
  api.failure = { kind: 'offline' };

  await store.dispatch(stopLinks([getLink()]));

  expect(store.getState().plays[play.id]).toMatchObject({ publicId: null, publishedAt: null });
});
