import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  formatGameDate,
  parseGameDate,
  partitionGamesByDate,
  serializeGameDate,
} from '@/domain/game/gameDate';
import { buildGame, buildSquad } from '@/tests/support/builders';

describe.each([
  ['America/New_York', '2027-01-09T05:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-08T11:00:00.000Z'],
])('in %s', (timeZone, localMidnight) => {
  beforeEach(() => vi.stubEnv('TZ', timeZone));
  afterEach(() => vi.unstubAllEnvs());

  it('parses a stored date as local midnight', () => {
    expect(parseGameDate('2027-01-09').toISOString()).toBe(localMidnight);
  });

  it('shows the stored day', () => {
    expect(formatGameDate('2027-01-09')).toBe('Sat 9 Jan');
  });

  it.each([0, 23])('stores the local day of a date picked at %i:30', (hour) => {
    expect(serializeGameDate(new Date(2027, 0, 9, hour, 30))).toBe('2027-01-09');
  });
});

describe('partitionGamesByDate', () => {
  const games = ['2027-01-16', '2026-12-12', '2027-01-07', '2027-01-06'].map((date) =>
    buildGame(buildSquad(), { date }),
  );
  const { upcoming, past } = partitionGamesByDate(games, '2027-01-07');

  it('lists upcoming games from today, soonest first', () => {
    expect(upcoming.map((game) => game.date)).toEqual(['2027-01-07', '2027-01-16']);
  });

  it('lists past games latest first', () => {
    expect(past.map((game) => game.date)).toEqual(['2027-01-06', '2026-12-12']);
  });
});
