import { describe, expect, it } from 'vitest';

import { findRemovedLinks, isLinkUpToDate, markRepublishedLinks } from '@/domain/sharing/links';
import { buildPublishedPlay, EDIT_SECRET, PUBLIC_ID } from '@/tests/support/sharingBuilders';

const play = buildPublishedPlay({ showPlayerNames: false });

describe('isLinkUpToDate', () => {
  it.each([
    { updatedAt: '2025-03-01T18:59:59.999Z', expected: true },
    { updatedAt: '2025-03-01T19:00:00Z', expected: true },
    { updatedAt: '2025-03-01T19:00:00.001Z', expected: false },
  ])('is $expected for a publish at 19:00 and an edit at $updatedAt', ({ updatedAt, expected }) => {
    const publishedAt = '2025-03-01T19:00:00.000Z';

    expect(isLinkUpToDate({ ...play, updatedAt, publishedAt })).toBe(expected);
  });
});

describe('findRemovedLinks', () => {
  const previous = { plays: { [play.id]: play }, editSecrets: { [play.id]: EDIT_SECRET } };

  it.each([
    { change: 'is removed', plays: {} },
    { change: 'is no longer published', plays: { [play.id]: { ...play, publicId: null } } },
    { change: 'has another link', plays: { [play.id]: { ...play, publicId: '0000000000' } } },
  ])('returns the link of a play that $change', ({ plays }) => {
    expect(findRemovedLinks(previous, { plays })).toEqual([
      { publicId: PUBLIC_ID, editSecret: EDIT_SECRET },
    ]);
  });

  it('omits a link that is kept', () => {
    expect(findRemovedLinks(previous, previous)).toEqual([]);
  });
});

describe('markRepublishedLinks', () => {
  const restoredPlays = { [play.id]: play };
  const republishedPlays = {
    [play.id]: { ...play, publishedAt: '2025-04-01T19:00:00.000Z', showPlayerNames: true },
  };

  it('marks a link that was republished after the backup as out of date', () => {
    const plays = markRepublishedLinks(republishedPlays, restoredPlays);

    expect(Object.values(plays).map(isLinkUpToDate)).toEqual([false]);
  });

  it('keeps the names choice that the link really has', () => {
    const plays = markRepublishedLinks(republishedPlays, restoredPlays);

    expect(plays[play.id]?.showPlayerNames).toBe(true);
  });

  it('leaves a link that is unchanged since the backup as it is', () => {
    expect(markRepublishedLinks(restoredPlays, restoredPlays)).toEqual(restoredPlays);
  });
});
