import { describe, expect, it, vi } from 'vitest';

import { flushAutosave } from '@/store/persistence/autosave';
import { stopLinks } from '@/store/sharing/stopLinks';
import { buildPlay, buildScene, buildSquad, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { getPublishedLabels, listPublishedPlays } from '@/tests/support/sharingBuilders';
import {
  createPublishedDevice,
  createSharingDevice,
  LINK_KINDS,
} from '@/tests/support/sharingDevice';

const NAMES_QUESTION = { ok: false, failure: { kind: 'namesChoiceRequired' } };

describe.each(LINK_KINDS)('the first publish of a %s', (kind) => {
  it('asks about names before it uploads anything', async () => {
    const { api, publishSubject } = await createSharingDevice(kind);

    const result = await publishSubject();

    expect(result).toEqual(NAMES_QUESTION);
    expect(api.links.size).toBe(0);
  });

  it('asks nothing when there are no names', async () => {
    const { publishSubject } = await createSharingDevice(kind, { plays: [buildPlay()] });

    expect((await publishSubject()).ok).toBe(true);
  });

  it.each([
    ['showNames', 'Sam'],
    ['numbersOnly', ''],
  ] as const)('with %s uploads the label "%s"', async (choice, expectedLabel) => {
    const { api, publishSubject } = await createSharingDevice(kind);

    await publishSubject(choice);

    expect(getPublishedLabels(api)).toEqual([expectedLabel]);
  });

  describe("with a squad player's name in a note", () => {
    const squad = buildSquad({ playerCount: 1 });
    const seed = {
      squads: [{ ...squad, players: [{ ...squad.players[0], name: 'Maya Chen', number: 12 }] }],
      plays: [buildPlay({ scenes: [buildScene({ note: 'Maya inbounds' })] })],
    };

    it('asks about names', async () => {
      const { publishSubject } = await createSharingDevice(kind, seed);

      expect(await publishSubject()).toEqual(NAMES_QUESTION);
    });

    it('uploads their number for numbers only', async () => {
      const { api, publishSubject } = await createSharingDevice(kind, seed);

      await publishSubject('numbersOnly');

      expect(listPublishedPlays(api)[0].scenes[0].note).toBe('12 inbounds');
    });
  });

  it('stores the edit secret before the request', async () => {
    const { api, services, publishSubject } = await createSharingDevice(kind);
    const createLink = vi.spyOn(api, 'createLink').mockReturnValue(new Promise(() => {}));

    void publishSubject('showNames');
    await vi.waitUntil(() => createLink.mock.lastCall, { interval: 1 });

    const nextLaunch = await createTestStore({ services });
    expect(Object.keys(nextLaunch.store.getState().links)).toEqual([createLink.mock.lastCall[2]]);
  });

  it('uploads nothing if the edit secret cannot be stored', async () => {
    const { api, services, publishSubject } = await createSharingDevice(kind);
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    services.storage.failWritesAfter(0);

    const result = await publishSubject('showNames');

    expect(result.failure).toEqual({ kind: 'linkNotSaved' });
    expect(api.links.size).toBe(0);
  });

  it('makes one link when it is retried after a lost response', async () => {
    const { api, publishSubject } = await createSharingDevice(kind);
    api.isResponseLost = true;
    await publishSubject('showNames');
    api.isResponseLost = false;

    await publishSubject('showNames');

    expect(api.links.size).toBe(1);
  });

  it('makes one link when it is started twice at once', async () => {
    const { api, publishSubject } = await createSharingDevice(kind);

    await Promise.all([publishSubject('showNames'), publishSubject('showNames')]);

    expect(api.links.size).toBe(1);
  });
});

describe.each(LINK_KINDS)("an update of a %s's link", (kind) => {
  it('uploads an edit to the same link', async () => {
    const { api, changePlay, getLink, publishSubject } = await createPublishedDevice(kind);
    const { publicId } = getLink();
    changePlay({ name: 'Flex' });

    const result = await publishSubject();

    expect(result.value).toEqual({ publicId });
    expect(listPublishedPlays(api)).toMatchObject([{ name: 'Flex' }]);
  });

  it.each([
    ['showNames', 'Sam'],
    ['numbersOnly', ''],
  ] as const)('follows a live copy that has %s', async (choice, expectedLabel) => {
    const { api, publishSubject } = await createPublishedDevice(kind, choice);

    const result = await publishSubject();

    expect(result.ok).toBe(true);
    expect(getPublishedLabels(api)).toEqual([expectedLabel]);
  });

  it('asks before it uploads a name that the live copy lacks', async () => {
    const { changePlay, publishSubject } = await createPublishedDevice(kind);
    changePlay({ scenes: [buildScene({ tokens: [buildToken({ label: 'Sam Jones' })] })] });

    expect(await publishSubject()).toEqual(NAMES_QUESTION);
  });

  it('keeps a name out of a note after its player has gone', async () => {
    const { api, play, changePlay, publishSubject } = await createSharingDevice(kind);
    changePlay({ scenes: [{ ...play.scenes[0], note: 'Sam cuts' }] });
    await publishSubject('numbersOnly');
    changePlay({ scenes: [buildScene({ note: 'Sam cuts' })] });

    await publishSubject();

    expect(listPublishedPlays(api)[0].scenes[0].note).toBe('4 cuts');
  });

  it('uploads nothing if the live copy cannot be read', async () => {
    const { api, changePlay, publishSubject } = await createPublishedDevice(kind);
    vi.spyOn(api, 'downloadLink').mockResolvedValue({ ok: false, failure: { kind: 'timeout' } });
    changePlay({ name: 'Flex' });

    await publishSubject();

    expect(listPublishedPlays(api)).toMatchObject([{ name: 'Horns' }]);
  });

  it('asks about names again if the link was stopped', async () => {
    const { api, publishSubject } = await createPublishedDevice(kind);
    api.links.clear();

    expect(await publishSubject()).toEqual(NAMES_QUESTION);
  });

  it('makes no new link if this device stops the link while it is being read', async () => {
    const { store, api, getLink, publishSubject } = await createPublishedDevice(kind);
    const downloadLink = api.downloadLink.bind(api);
    vi.spyOn(api, 'downloadLink').mockImplementation(async (address) => {
      await store.dispatch(stopLinks([getLink()]));
      return downloadLink(address);
    });

    await publishSubject('showNames');

    expect(api.links.size).toBe(0);
  });

  it('restarts a stopped link with a new edit secret', async () => {
    const { api, getLink, publishSubject } = await createPublishedDevice(kind);
    const stoppedLink = getLink();
    api.links.clear();

    await publishSubject('showNames');

    expect(getLink().editSecret).not.toBe(stoppedLink.editSecret);
  });
});

describe("a play's public id", () => {
  it('is set by a publish', async () => {
    const { store, play, getLink } = await createPublishedDevice('play');

    expect(store.getState().plays[play.id].publicId).toBe(getLink().publicId);
  });

  it("is set at the next launch if only the link's record was stored", async () => {
    const { store, services, play, getLink } = await createPublishedDevice('play');
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    services.storage.failWritesAfter(1);
    await store.dispatch(flushAutosave());

    const nextLaunch = await createTestStore({ services });

    expect(nextLaunch.store.getState().plays[play.id].publicId).toBe(getLink().publicId);
  });

  it('stays null after a lost response', async () => {
    const { store, api, play, publishSubject } = await createSharingDevice('play');
    api.isResponseLost = true;

    await publishSubject('showNames');

    expect(store.getState().plays[play.id]).toEqual(play);
  });
});
