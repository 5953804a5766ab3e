import { describe, expect, it } from 'vitest';

import { filterStarterPlays } from '@/domain/playbook/starterPlayFilter';

function findNames(query, category = null) {
  return filterStarterPlays({ query, category }).map((starterPlay) => starterPlay.name);
}

describe('filterStarterPlays', () => {
  it.each([
    ['bxo inbound', 'Box inbound'],
    ['zne overload', 'Zone overload'],
    ['spain pik', 'Spain pick-and-roll'],
    ['pindwon', 'Pin-down'],
    ['pick & roll', 'Pick-and-roll'],
  ])('lists for "%s" first "%s"', (query, expectedName) => {
    expect(findNames(query)[0]).toBe(expectedName);
  });

  it("searches a play's category", () => {
    expect(findNames('drill cone')).toEqual(['Cone dribbling']);
  });

  it('keeps only the chosen category', () => {
    expect(findNames('elevator', 'inbounds')).toEqual(['Elevator inbound']);
  });
});
