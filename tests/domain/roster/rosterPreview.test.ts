import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  chooseNumberColumn,
  confirmLine,
  fillMissingFields,
  removeLine,
  setColumnRole,
} from '@/domain/roster/draftEdits';
import { parseRoster, readPastedRoster } from '@/domain/roster/parseRoster';
import {
  buildRosterPreview,
  getValidPlayers,
  listPreviewColumns,
} from '@/domain/roster/rosterPreview';

const SQUAD_PLAYERS = [{ number: 1, name: 'Zoë Okafor', position: 'PG' }];

function createDraft(text: string) {
  return readPastedRoster(text).value;
}

function listRows(draft) {
  return buildRosterPreview(draft, SQUAD_PLAYERS).playerLines.map(({ row }) => row);
}

function listLeftOutTexts(draft) {
  return buildRosterPreview(draft, SQUAD_PLAYERS).leftOutLines.map(({ text }) => text);
}

function confirmFirstLine(draft, changes = {}) {
  const [line] = buildRosterPreview(draft, SQUAD_PLAYERS).playerLines;
  return confirmLine(draft, line, { ...line.row, ...changes });
}

describe('readPastedRoster', () => {
  it('accepts 200 rows', () => {
    expect(listRows(createDraft('Sam\n'.repeat(200)))).toHaveLength(200);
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
    [
      'This text is too long. Paste up to 200 rows of number, name and position.',
      'x,'.repeat(2001),
    ],
    ['Paste or type one player a line', ' \n,,\n'],
  ])('refuses with "%s"', (failure, text) => {
    expect(readPastedRoster(text)).toEqual({ ok: false, failure });
  });
});

describe('left-out lines', () => {
  it('are the lines around a table', () => {
    const draft = createDraft('Hawks\nNo\tName\n7\tSam\n9\tAna\nUpdated in May');

    expect(listLeftOutTexts(draft)).toEqual(['Hawks', 'Updated in May']);
  });

  it('include a player whom the squad has under the same number', () => {
    expect(listLeftOutTexts(createDraft('1 Zoë Okafor\n2 Sam'))).toEqual(['1 Zoë Okafor']);
  });

  it('include a removed row', () => {
    expect(listLeftOutTexts(removeLine(createDraft('7 Sam\n9 Ana'), 1))).toEqual(['9 Ana']);
  });

  it('and the rows together account for every line of any typed list', () => {
    const lineArbitrary = fc.constantFrom(
      '7 Sam PG',
      'Ana, 9',
      'Bo',
      'Thanks!',
      'Guards:',
      'Hawks U14',
      'C',
      '12',
    );

    fc.assert(
      fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
        const draft = createDraft(lines.join('\n'));

        expect(listRows(draft).length + listLeftOutTexts(draft).length).toBe(lines.length);
      }),
      { seed: 4 },
    );
  });
});

describe('a row that needs a look', () => {
  const draft = createDraft('8 zoe okafor SG');

  it('is one with the name of a squad player, in any case or accents', () => {
    expect(listRows(draft)[0].errors).toMatchObject([
      { message: 'The squad has a player with this name' },
    ]);
  });

  it('is not made ready by Auto-fill', () => {
    expect(getValidPlayers(listRows(fillMissingFields(draft, SQUAD_PLAYERS)))).toEqual([]);
  });

  it('is ready once the coach has confirmed it', () => {
    expect(listRows(confirmFirstLine(draft))[0].errors).toEqual([]);
  });
});

describe('a duplicate number', () => {
  it('is marked when a squad player has it', () => {
    expect(listRows(createDraft('1 Sam PG'))[0].errors).toMatchObject([
      { message: 'Number 1 is already used by Zoë Okafor' },
    ]);
  });

  it('is cleared when the other row is removed', () => {
    const draft = removeLine(createDraft('7 Sam PG\n7 Ana SG'), 0);

    expect(listRows(draft)[0].errors).toEqual([]);
  });
});

describe('column roles', () => {
  const draft = createDraft('Sam\tLee\t13\t7\tPG\nAna\tSilva\t12\t9\tC');

  it('are undecided for the columns that could be the numbers', () => {
    expect(listPreviewColumns(draft).map(({ role }) => role)).toEqual([
      'firstName',
      'lastName',
      null,
      null,
      'position',
    ]);
  });

  it('are not listed for a typed list', () => {
    expect(listPreviewColumns(createDraft('7 Sam PG\n9 Ana C'))).toEqual([]);
  });

  it.each([
    [0, 'lastName', { name: 'Lee Sam' }],
    [1, 'name', { name: 'Lee' }],
    [1, 'ignore', { name: 'Sam' }],
    [3, 'number', { number: 7, errors: [] }],
  ])('with column %i as %s, read the first row as %o', (columnIndex, role, expected) => {
    expect(listRows(setColumnRole(draft, columnIndex, role))[0]).toMatchObject(expected);
  });

  it('leave the numbers missing when no column holds them', () => {
    expect(listRows(chooseNumberColumn(draft, null))[0].errors).toMatchObject([
      { message: 'No number' },
    ]);
  });

  it('still apply to the other fields of a corrected row', () => {
    const correctedDraft = confirmFirstLine(chooseNumberColumn(draft, 2), { name: 'Sammy' });

    expect(listRows(chooseNumberColumn(correctedDraft, 3))[0]).toMatchObject({
      number: 7,
      name: 'Sammy',
    });
  });

  it('replace the numbers that Auto-fill gave', () => {
    const filledDraft = fillMissingFields(chooseNumberColumn(draft, null), SQUAD_PLAYERS);

    expect(listRows(chooseNumberColumn(filledDraft, 3))[0].number).toBe(7);
  });
});

describe('fillMissingFields', () => {
  function listFilledRows(text: string) {
    return listRows(fillMissingFields(createDraft(text), SQUAD_PLAYERS));
  }

  it('assigns the lowest free numbers', () => {
    expect(listFilledRows('Sam\n2 Ana SG\nBo').map(({ number }) => number)).toEqual([3, 2, 4]);
  });

  it('assigns the least used positions', () => {
    expect(listFilledRows('Sam\n2 Ana SG\nBo').map(({ position }) => position)).toEqual([
      'SF',
      'SG',
      'PF',
    ]);
  });

  it('leaves 00 for the coach to correct', () => {
    expect(listFilledRows('00 Sam PG')[0].errors).toMatchObject([{ kind: 'invalid' }]);
  });

  it('keeps the error when no number is free', () => {
    expect(listFilledRows('Sam\n'.repeat(100))[99].errors[0].message).toBe('No number');
  });
});

it('gives a pasted player a merit of 3', () => {
  expect(getValidPlayers(parseRoster('7 Sam PG'))).toMatchObject([{ merit: 3 }]);
});
