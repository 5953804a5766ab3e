import { expect, it } from 'vitest';

import { addTags } from '@/domain/play/tags';

it.each(['Zone, Late game', ' Zone ;Late  game, ', '#Zone #Late game', 'Zone,zone,Late game'])(
  'reads %j as two tags',
  (text) => {
    expect(addTags([], text, [])).toEqual({ ok: true, value: ['Zone', 'Late game'] });
  },
);

it("uses the library's spelling of a tag", () => {
  expect(addTags([], 'ZONE', ['Zone'])).toEqual({ ok: true, value: ['Zone'] });
});

it('refuses a sixth tag', () => {
  expect(addTags(['a', 'b', 'c', 'd', 'e'], 'f', [])).toEqual({
    ok: false,
    failure: 'A play holds up to 5 tags.',
  });
});

it('refuses a tag of 25 characters', () => {
  expect(addTags([], 'x'.repeat(25), [])).toEqual({
    ok: false,
    failure: 'Use up to 24 characters in a tag.',
  });
});
