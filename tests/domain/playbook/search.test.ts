import { describe, expect, it } from 'vitest';

import { indexPlays } from '@/domain/playbook/playFilter';
import { searchIndex } from '@/domain/playbook/search';
import { buildPlay } from '@/tests/support/builders';

const index = indexPlays([
  buildPlay({ name: 'Horns pin-down', tags: ['Man'] }),
  buildPlay({ name: 'Écran haut' }),
  buildPlay({ name: 'Elevator', tags: ['After time-out'] }),
  buildPlay({ name: 'Box', tags: ['Inbound'] }),
  buildPlay({ name: 'Zone overload' }),
  buildPlay({ name: 'Spain pick-and-pop' }),
  buildPlay({ name: 'Spike 1-3-1' }),
  buildPlay({ name: 'Back door' }),
  buildPlay({ name: 'Zasłona' }),
  buildPlay({ name: 'ピック&ロール' }),
]);

function findNames(query) {
  return searchIndex(index, query).map((play) => play.name);
}

describe('searchIndex', () => {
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
    ['swapped letters in a short word', 'bxo inbound', 'Box'],
    ['a missing letter in a short word', 'zne overload', 'Zone overload'],
    ['a typo that another play contains', 'spain pik', 'Spain pick-and-pop'],
    ['a typo in each word', 'sapin pcik', 'Spain pick-and-pop'],
    ['a typo in a hyphenated word', 'pindwon', 'Horns pin-down'],
    ['a typo in two joined words', 'bakdoor', 'Back door'],
    ['a typo in an unfinished word', 'elva', 'Elevator'],
    ['a wrong first letter', 'alevator', 'Elevator'],
    ['a plural', 'inbounds', 'Box'],
    ['digits without their hyphens', '131', 'Spike 1-3-1'],
    ['swapped letters', 'hrons', 'Horns pin-down'],
  ])('finds a play with %s', (_description, query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it.each(['triangle', 'horns elevator', '1-2-1'])('finds nothing for "%s"', (query) => {
    expect(findNames(query)).toEqual([]);
  });

  it.each(['Pick & roll', 'pick and roll', 'Pick-and-roll', 'Pick ’n’ roll', 'pick+roll'])(
    'finds every spelling of "and" for "%s"',
    (query) => {
      const names = ['Pick & roll', 'Pick and roll', 'Pick-and-roll', "Pick 'n' roll", 'Pick&Roll'];

      const plays = searchIndex(indexPlays(names.map((name) => buildPlay({ name }))), query);

      expect(plays.map((play) => play.name)).toEqual(names);
    },
  );

  it('does not correct a query that matches as typed', () => {
    expect(findNames('pin')).toEqual(['Horns pin-down']);
  });

  it('returns every play for a blank query', () => {
    expect(findNames(' ')).toHaveLength(index.length);
  });
});
