import { describe, expect, it } from 'vitest';

import { createSearchIndex, searchPlays } from '@/domain/playbook/search';
import { buildPlay } from '@/tests/support/builders';

const index = createSearchIndex([
  buildPlay({ name: 'Horns pin-down', tags: ['Man'] }),
  buildPlay({ name: 'Écran haut' }),
  buildPlay({ name: 'Elevator', tags: ['After time-out'] }),
  buildPlay({ name: 'Zasłona' }),
  buildPlay({ name: 'ピック&ロール' }),
]);

function findNames(query) {
  return searchPlays(index, query).map((play) => play.name);
}

describe('searchPlays', () => {
  it.each([
    ['another case', 'HORNS', 'Horns pin-down'],
    ['part of a word', 'elev', 'Elevator'],
    ['a tag', 'timeout', 'Elevator'],
    ['a name and a tag together', 'man horns', 'Horns pin-down'],
    ['a space for a hyphen', 'pin down', 'Horns pin-down'],
    ['a hyphen for a space', 'ecran-haut', 'Écran haut'],
    ['surrounding spaces', '  horns ', 'Horns pin-down'],
    ['a missing accent', 'ecran', 'Écran haut'],
    ['a plain letter for a stroked one', 'zaslona', 'Zasłona'],
    ['another script', 'ロール', 'ピック&ロール'],
    ['a wrong letter', 'elevater', 'Elevator'],
    ['a missing letter', 'elvator', 'Elevator'],
    ['an extra letter', 'hornns', 'Horns pin-down'],
    ['swapped letters', 'hrons', 'Horns pin-down'],
  ])('finds a play with %s', (_description, query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it.each(['triangle', 'horns elevator'])('finds nothing for "%s"', (query) => {
    expect(findNames(query)).toEqual([]);
  });

  it('returns every play for a blank query', () => {
    expect(findNames(' ')).toHaveLength(5);
  });
});
