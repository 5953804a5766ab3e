import { describe, expect, it, vi } from 'vitest';

import { checkLink } from '@/store/sharing/linkRequests';
import { createPublishedDevice, LINK_KINDS } from '@/tests/support/sharingDevice';

describe.each(LINK_KINDS)("the check of a %s's link", (kind) => {
  it.each(['showNames', 'numbersOnly'] as const)('finds it up to date after %s', async (choice) => {
    const { store, getLink } = await createPublishedDevice(kind, choice);

    const result = await store.dispatch(checkLink(getLink()));

    expect(result.value.isUpToDate).toBe(true);
  });

  it.each([
    [{ name: 'Flex' }, false],
    [{ courtSide: 'LEFT' }, true],
    [{ tags: ['Zone'] }, true],
  ])('after the change %j finds that up to date is %s', async (changes, expected) => {
    const { store, changePlay, getLink } = await createPublishedDevice(kind);
    changePlay(changes);

    const result = await store.dispatch(checkLink(getLink()));

    expect(result.value.isUpToDate).toBe(expected);
  });

  it('finds the names of an upload whose response was lost', async () => {
    const { store, api, getLink, publishSubject } = await createPublishedDevice(
      kind,
      'numbersOnly',
    );
    const updateLink = api.updateLink.bind(api);
    vi.spyOn(api, 'updateLink').mockImplementation(async (...parameters) => {
      await updateLink(...parameters);
      return { ok: false, failure: { kind: 'timeout' } };
    });
    await publishSubject('showNames');

    const result = await store.dispatch(checkLink(getLink()));

    expect(result.value.isShowingNames).toBe(true);
  });

  it('removes the record of a link that another device stopped', async () => {
    const { store, api, getLink } = await createPublishedDevice(kind);
    api.links.clear();

    await store.dispatch(checkLink(getLink()));

    expect(store.getState().links).toEqual({});
  });
});
