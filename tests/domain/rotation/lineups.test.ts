import { describe, expect, it } from 'vitest';

import { balanceMinutes, selectLineupsByMerit } from '@/domain/rotation/lineups';

/** Builds one player for each of `merits`, numbered from 1. A player's id is their number. */
function buildInput({ merits = Array(8).fill(3), ...overrides } = {}) {
  return {
    players: merits.map((merit, index) => ({ id: `${index + 1}`, number: index + 1, merit })),
    starterIds: [],
    columnCount: 4,
    lineupSize: 5,
    ...overrides,
  };
}

function formatLineups(lineups) {
  return lineups.map((lineup) => [...lineup].sort().join(''));
}

describe('balanceMinutes', () => {
  it('fills each column by fewest minutes, then lower number', () => {
    const lineups = balanceMinutes(buildInput());

    expect(formatLineups(lineups)).toEqual(['12345', '12678', '34567', '12348']);
  });

  it('fills the rest of the first column around the starters', () => {
    const lineups = balanceMinutes(buildInput({ starterIds: ['7', '8'] }));

    expect(formatLineups(lineups)[0]).toBe('12378');
  });

  it('counts the minutes of the kept lineups', () => {
    const input = buildInput({ columnCount: 2, keptLineups: [['2', '3', '4', '5', '8']] });

    expect(formatLineups(balanceMinutes(input))).toEqual(['23458', '12367']);
  });

  it('ignores merit', () => {
    const lineups = balanceMinutes(buildInput({ merits: [1, 1, 1, 1, 1, 5, 5, 5] }));

    expect(formatLineups(lineups)[0]).toBe('12345');
  });

  it('gives a tie to the lowest season delta', () => {
    const lineups = balanceMinutes(buildInput({ seasonMinuteDeltas: { 1: 5, 8: -5 } }));

    expect(formatLineups(lineups)[0]).toBe('23458');
  });

  it('prefers a player who sat out the previous column to a lower season delta', () => {
    const input = buildInput({
      merits: [3, 3],
      starterIds: ['2'],
      columnCount: 3,
      lineupSize: 1,
      seasonMinuteDeltas: { 1: -5, 2: 5 },
    });

    expect(formatLineups(balanceMinutes(input))).toEqual(['2', '1', '2']);
  });
});

describe('selectLineupsByMerit', () => {
  const merits = [1, 1, 2, 3, 4, 4, 5, 5];

  it('fills every column by highest merit', () => {
    const lineups = selectLineupsByMerit(buildInput({ merits, columnCount: 2 }));

    expect(formatLineups(lineups)).toEqual(['45678', '45678']);
  });

  it('plays a starter with low merit in the first column only', () => {
    const lineups = selectLineupsByMerit(buildInput({ merits, columnCount: 2, starterIds: ['1'] }));

    expect(formatLineups(lineups)).toEqual(['15678', '45678']);
  });

  it('breaks equal merit by fewer minutes, then lower number', () => {
    const input = buildInput({ merits: [3, 3, 5, 5], lineupSize: 3, columnCount: 3 });

    expect(formatLineups(selectLineupsByMerit(input))).toEqual(['134', '234', '134']);
  });
});
