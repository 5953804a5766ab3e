import { describe, expect, it } from 'vitest';

import { parseRoster } from '@/domain/roster/parseRoster';
import { readPastedRoster } from '@/domain/roster/pastedRoster';
import {
  fillMissingFields,
  getValidPlayers,
  markDuplicateNumbers,
} from '@/domain/roster/rosterPreview';

const SQUAD_PLAYERS = [{ number: 1, name: 'Maya Okafor', position: 'PG' }];

describe('readPastedRoster', () => {
  it('accepts 200 rows', () => {
    expect(readPastedRoster('Sam\n'.repeat(200), []).roster.rows).toHaveLength(200);
  });

  it.each([
    ['This list has 201 rows. Paste up to 200 rows.', 'Sam\n'.repeat(201)],
    [
      'This text is too long. Paste up to 200 rows of number, name and position.',
      'x'.repeat(100_001),
    ],
    [
      'This text is too long. Paste up to 200 rows of number, name and position.',
      'x\n'.repeat(801),
    ],
    ['Paste or type one player a line', ' \n,,\n'],
    ['These players are already in the squad', '1 Maya Okafor'],
  ])('refuses with "%s"', (message, text) => {
    expect(readPastedRoster(text, SQUAD_PLAYERS)).toEqual({ ok: false, message });
  });

  it('leaves out and names a player whom the squad already has', () => {
    const { roster } = readPastedRoster('maya okafor\nSam', SQUAD_PLAYERS);

    expect(roster).toMatchObject({ rows: [{ name: 'Sam' }], skippedNames: ['Maya Okafor'] });
  });
});

describe('markDuplicateNumbers', () => {
  it('marks a number that a squad player has', () => {
    const [row] = markDuplicateNumbers(parseRoster('1 Sam PG'), SQUAD_PLAYERS);

    expect(row.errors).toMatchObject([{ message: 'Number 1 is already used by Maya Okafor' }]);
  });

  it('clears the error when the other row is gone', () => {
    const remainingRows = parseRoster('7 Sam PG\n7 Ana SG').slice(1);

    expect(markDuplicateNumbers(remainingRows, [])[0].errors).toEqual([]);
  });
});

describe('fillMissingFields', () => {
  it('assigns the lowest free numbers', () => {
    const rows = fillMissingFields(parseRoster('Sam\n2 Ana SG\nBo'), SQUAD_PLAYERS);

    expect(getValidPlayers(rows).map(({ number }) => number)).toEqual([3, 2, 4]);
  });

  it('assigns the least used positions', () => {
    const rows = fillMissingFields(parseRoster('Sam\n2 Ana SG\nBo'), SQUAD_PLAYERS);

    expect(getValidPlayers(rows).map(({ position }) => position)).toEqual(['SF', 'SG', 'PF']);
  });

  it('leaves 00 for the coach to correct', () => {
    const [row] = fillMissingFields(parseRoster('00 Sam PG'), []);

    expect(row).toMatchObject({ number: null, errors: [{ type: 'invalid' }] });
  });

  it('keeps the error when no number is free', () => {
    const rows = fillMissingFields(parseRoster('Sam\n'.repeat(100)), []);

    expect(rows[99].errors).toMatchObject([{ message: 'No number' }]);
  });
});

it('gives a pasted player a merit of 3', () => {
  expect(getValidPlayers(parseRoster('7 Sam PG'))).toMatchObject([{ merit: 3 }]);
});
