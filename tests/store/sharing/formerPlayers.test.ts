import { describe, expect, it, vi } from 'vitest';

import { applyLineup } from '@/domain/play/applyLineup';
import { duplicatePlay } from '@/domain/play/createPlay';
import type { LinkKind } from '@/domain/schemas/link';
import { editPlay } from '@/store/board/editThunks';
import { openBoard } from '@/store/board/openBoard';
import { collectionChanged } from '@/store/collections/collectionsSlice';
import { exportFile } from '@/store/export/exportFile';
import { flushAutosave } from '@/store/persistence/autosave';
import { playAdded } from '@/store/plays/playsSlice';
import { checkLink } from '@/store/sharing/linkRequests';
import { publishLink } from '@/store/sharing/publishLink';
import { playerChanged, playerRemoved, squadRemoved } from '@/store/squads/squadsSlice';
import { buildPlay, buildScene, buildSquad, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { listPublishedPlays } from '@/tests/support/sharingBuilders';
import { createSharingDevice, LINK_KINDS } from '@/tests/support/sharingDevice';

const squad = buildSquad({ playerNames: ['Maya Chen'] });
const [maya] = squad.players;
const mayaRemoval = playerRemoved({ squadId: squad.id, playerId: maya.id });

/** Maya is in the squad, and Sam is only on a token. */
async function createDevice(kind: LinkKind, note = 'Maya inbounds') {
  const scene = buildScene({ note, tokens: [buildToken({ number: 4, label: 'Sam' })] });
  const device = await createSharingDevice(kind, {
    squads: [squad],
    plays: [buildPlay({ scenes: [scene] })],
  });
  return { ...device, getPublishedNote: () => listPublishedPlays(device.api)[0].scenes[0].note };
}

describe.each(LINK_KINDS)('a %s that is shared with numbers only', (kind) => {
  it.each([
    ['is deleted', mayaRemoval],
    ['is renamed', playerChanged({ ...maya, name: 'Priya' })],
    ['is in a deleted squad', squadRemoved(squad.id)],
  ])('has no name in a note about a player who %s', async (_description, action) => {
    const { store, publishSubject, getPublishedNote } = await createDevice(kind);
    store.dispatch(action);

    await publishSubject('numbersOnly');

    expect(getPublishedNote()).toBe('a player inbounds');
  });

  it('has no name in a note about a token that a lineup has replaced', async () => {
    const { store, play, publishSubject, getPublishedNote } = await createDevice(kind, 'Sam cuts');
    store.dispatch(openBoard(play.id));
    store.dispatch(editPlay((openPlay) => applyLineup(openPlay, [maya], squad.colour)));

    await publishSubject('numbersOnly');

    expect(getPublishedNote()).toBe('a player cuts');
  });

  it('has the number of a player whose surname was corrected', async () => {
    const { store, publishSubject, getPublishedNote } = await createDevice(kind);
    store.dispatch(playerChanged({ ...maya, name: 'Maya Cheng' }));

    await publishSubject('numbersOnly');

    expect(getPublishedNote()).toBe(`${maya.number} inbounds`);
  });
});

describe("a deleted player's name", () => {
  it('is hidden in a duplicate of the play', async () => {
    const { store, play, getPublishedNote } = await createDevice('play');
    store.dispatch(mayaRemoval);
    const duplicate = duplicatePlay(store.getState().plays[play.id]);
    store.dispatch(playAdded(duplicate));

    await store.dispatch(publishLink({ kind: 'play', id: duplicate.id }, 'numbersOnly'));

    expect(getPublishedNote()).toBe('a player inbounds');
  });

  it('is hidden after a relaunch', async () => {
    const { store, services, subject, getPublishedNote } = await createDevice('play');
    store.dispatch(mayaRemoval);
    await store.dispatch(flushAutosave());
    const nextLaunch = await createTestStore({ services });

    await nextLaunch.store.dispatch(publishLink(subject, 'numbersOnly'));

    expect(getPublishedNote()).toBe('a player inbounds');
  });

  it("is hidden in a collection's name", async () => {
    const { store, api, subject, publishSubject } = await createDevice('collection', '');
    store.dispatch(collectionChanged({ id: subject.id, name: 'Sets for Maya' }));
    store.dispatch(mayaRemoval);

    await publishSubject('numbersOnly');

    expect([...api.links.values()]).toMatchObject([{ snapshot: { name: 'Sets for a player' } }]);
  });

  it('is hidden in a file', async () => {
    const { store, services, play } = await createDevice('play');
    store.dispatch(mayaRemoval);
    const request = {
      plays: [store.getState().plays[play.id]],
      title: play.name,
      format: 'playbook',
      isShowingNames: false,
    };

    await store.dispatch(exportFile(request, new AbortController().signal, () => {}));

    expect(JSON.stringify(services.sharing.printedDocuments)).toContain('a player inbounds');
  });

  it('needs a choice before it goes to the replacement of a stopped link', async () => {
    const { store, api, changePlay, publishSubject } = await createDevice('play');
    changePlay({ scenes: [buildScene({ note: 'Maya inbounds' })] });
    await publishSubject('numbersOnly');
    store.dispatch(mayaRemoval);
    api.links.clear();

    const result = await publishSubject();

    expect(result.failure).toEqual({ kind: 'namesChoiceRequired' });
  });

  it('is found in a link that a failed update left unchanged', async () => {
    const { store, api, changePlay, getLink, publishSubject } = await createDevice('play');
    changePlay({ scenes: [buildScene({ note: 'Maya inbounds' })] });
    await publishSubject('showNames');
    changePlay({ scenes: [buildScene({ note: '' })] });
    vi.spyOn(api, 'updateLink').mockResolvedValue({ ok: false, failure: { kind: 'timeout' } });
    await publishSubject();
    store.dispatch(mayaRemoval);

    const result = await store.dispatch(checkLink(getLink()));

    expect(result.value.isShowingNames).toBe(true);
  });

  it('is kept only as far as a text of the play holds it', async () => {
    const { store, play } = await createDevice('play');

    store.dispatch(mayaRemoval);

    expect(store.getState().plays[play.id]).toEqual({ ...play, formerPlayerNames: ['maya'] });
  });
});
