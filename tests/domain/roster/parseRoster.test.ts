import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { parseRoster } from '@/domain/roster/parseRoster';

const EXPECTED_ROWS = [
  { number: 7, name: 'Sam Lee', position: 'PG', errors: [] },
  { number: 23, name: 'Zoë O’Neil-Park', position: 'C', errors: [] },
];

function parseFields(text) {
  return parseRoster(text).map(({ number, name, position }) => [number, name, position]);
}

describe('a typed list', () => {
  it.each([
    '#7 Sam Lee PG\n#23 Zoë O’Neil-Park C',
    'Sam Lee, 7, PG\nZoë O’Neil-Park, 23, C',
    'Sam Lee 7 pg\nZoë O’Neil-Park 23 c',
    '7 - Sam Lee - Point Guard\n23 – Zoë O’Neil-Park – Center',
    '7. Sam Lee (PG)\n23. Zoë O’Neil-Park (C)',
    '7-Sam Lee PG\n23-Zoë O’Neil-Park C',
    '1. Sam Lee #7 PG\n2. Zoë O’Neil-Park #23 C',
    '1) Sam Lee 7 PG\n2) Zoë O’Neil-Park 23 C',
    '• No. 7 Sam Lee point guard\n• No. 23 Zoë O’Neil-Park centre',
    '- Sam Lee (7) PG ✅\n- Zoë O’Neil-Park (23) C 🏀',
    '7 Sam Lee (C) PG\n23 Zoë O’Neil-Park (C)',
    '7 Sam Lee PG (C)\n23 Zoë O’Neil-Park C\0',
    'PG: Sam Lee #7\nC: Zoë O’Neil-Park #23',
    'PG Sam Lee 7\nZoë O’Neil-Park, C, 23',
    'Sam Lee, 7, PG\n23, Zoë O’Neil-Park, C',
    '#7 Sam Lee, PG\n#23 Zoë O’Neil-Park, C',
    '7 Sam Lee PG,\n23 Zoë O’Neil-Park C,',
    'Sam Lee PG, 7\nZoë O’Neil-Park C, 23',
    '1) Sam Lee, 7, PG\n2) Zoë O’Neil-Park, 23, C',
    '* Sam Lee, PG, 7\n* Zoë O’Neil-Park, C, 23',
    'Sam Lee, PG #7\nZoë O’Neil-Park, 23 (C)',
    'Morning all, 2 so far:\n7 Sam Lee⭐ PG\n23 Zoë O’Neil-Park 👍🏽 C\nSee you at 6\nCheers!',
    'Starters\n7 Sam Lee PG - captain\nBench\n23 Zoë O’Neil-Park C\nCoach: Kim Park',
    'Team: Sam Lee 7 PG and Zoë O’Neil-Park 23 C.',
    '7 Sam Lee (5-8, So., PG)\n23 Zoë O’Neil-Park C 185 cm, age 13',
    'PG Sam Lee 7\nC Zoë O’Neil-Park 23',
    'Saturday:\n\n  07  Sam\u00a0Lee  PG \r\n\r\n23 Zoe\u0308 O’Neil-Park C\r\n',
    'Riverside U14\nNumber Name Position\n7 Sam Lee PG\n23 Zoë O’Neil-Park C',
  ])('reads %j', (text) => {
    expect(parseRoster(text)).toEqual(EXPECTED_ROWS);
  });

  it.each(['李明', 'محمد علي', 'Дарья Ли', 'अर्जुन', 'A.J. Bruno', 'Sam Wing', '"Mo" Diallo'])(
    'keeps the name %s',
    (name) => {
      expect(parseFields(`${name} 7\nAna 8`)).toEqual([
        [7, name, null],
        [8, 'Ana', null],
      ]);
    },
  );

  it('reads a name alone above lines with numbers as a player', () => {
    expect(parseFields('Sam Lee\n8 Ana\n9 Bo')[0]).toEqual([null, 'Sam Lee', null]);
  });

  it.each([
    'Sam Lee 7 PG (team captain)\nAna Cole 8 SG',
    'Sam Lee (team captain)\nAna Cole',
    'Ana List\nSam Lee',
    'Sam Lee U14 7 PG\nAna Cole U14 8 SG',
    'Sam Lee U14\nAna Cole U13',
    'Sam Lee 7 PG 2013\nAna Cole 8 SG',
  ])('takes no player of %j for a title', (text) => {
    expect(parseRoster(text)).toHaveLength(2);
  });

  it('reads one line of names as several players', () => {
    expect(parseRoster('Sam, Ana, Bo').map((row) => row.name)).toEqual(['Sam', 'Ana', 'Bo']);
  });

  it('reads "Lee, Sam" as a last name and a first name', () => {
    expect(parseRoster('Lee, Sam\nSilva, Ana')[0].name).toBe('Sam Lee');
  });

  it('asks for a look at the order of names that commas split', () => {
    const [row] = parseRoster('Lee, Sam, 7, PG\nSilva, Ana, 9, C');

    expect(row.errors).toMatchObject([
      { message: 'If the last name comes first, change the columns' },
    ]);
  });

  it('asks for a look at a line that may hold two players', () => {
    const [row] = parseRoster('Sam Lee, Ana Silva\nBo Li, Cy Fox');

    expect(row.errors.at(-1).message).toBe('Check against “Sam Lee, Ana Silva”');
  });

  it('does not take list numbering for jersey numbers', () => {
    expect(parseRoster('1. Sam\n2. Ana').map((row) => row.number)).toEqual([null, null]);
  });

  it.each([
    ['Sam C\nAna', 'Sam C', null],
    ['Sam C\nAna F\nBo T', 'Sam C', null],
    ['Sam C.\nAna PG', 'Sam C.', null],
    ['Sam C PG', 'Sam C', 'PG'],
    ['Sam F C\nAna PG', 'Sam F', 'C'],
    ['Sam C\nAna PG', 'Sam', 'C'],
    ['Sam C\nAna F\nBo G', 'Sam', 'C'],
    ['Sam, C', 'Sam', 'C'],
  ])('reads the first line of %j as %s, position %s', (text, name, position) => {
    expect(parseFields(text)[0]).toEqual([null, name, position]);
  });
});

describe('spreadsheet cells', () => {
  it.each([
    '7\tSam Lee\tPG\n23\tZoë O’Neil-Park\tC',
    '\t7\tSam\tLee\tPG\t13\tsam@example.com\n\t23\tZoë\tO’Neil-Park\tC\t13\tzoe@example.com',
    '7,Sam Lee,F,PG\n23,Zoë O’Neil-Park,F,C',
    'Spring report\nSam,Lee,7,PG\nZoë,O’Neil-Park,23,C\nTotal,,30,',
    'Hawks,Sam Lee,7,PG\nHawks,Zoë O’Neil-Park,23,C',
    'No\tAthlete\tSquad number\tPos\n1\tSam Lee\t7\t1/2\n2\tZoë O’Neil-Park\t23\t5',
    'Name;Kit;#;Role\nSam Lee;S;7;PG\nZoë O’Neil-Park*;XL;23;C',
    'Surname,Child,No,Pos\nLee,Sam,7,PG\nO’Neil-Park,Zoë,23,C',
    'Full name,First name,No,Pos\nSam Lee,Sam,7,PG\nZoë O’Neil-Park,Zoë,23,C',
    'Who,Jersey,Plays\nSam Lee,7,PG\nZoë O’Neil-Park,23,C',
    'Numer,Zawodnik,Pozycja\n7,Sam Lee,PG\n23,Zoë O’Neil-Park,C',
    'No,Name,Pos,PTS\n7,Sam Lee,PG,12\nBench,,,\n23,Zoë O’Neil-Park,C,9\n,Kim Park,Coach,\n,Total,,21',
    'Apellidos;Nombre;Dorsal;Posición\nLee;Sam;7;Base\nO’Neil-Park;Zoë;23;Pívot',
    'N°;Nom;Prénom;Poste\n7;Lee;Sam;Meneur\n23;O’Neil-Park;Zoë;Pivot',
    'Vorname;Name;Alter;Trikot;Position\nSam;Lee;13;7;Aufbau\nZoë;O’Neil-Park;12;23;Center',
    'Maglia;Cognome;Nome;Ruolo\n7;Lee;Sam;Playmaker\n23;O’Neil-Park;Zoë;Centro',
    '# Exported: 2027-01-04\n# Source: club\n7\tSam Lee\tPG\n23\tZoë O’Neil-Park\tC',
    'Riverside Hawks,,\n7,Sam Lee,PG\n,,\n23,Zoë O’Neil-Park,C',
    '\ufeffsep=;\r\nPOS;NAME;NO.\r\nPG;Sam Lee;7,0\r\nC;Zoë O’Neil-Park;23,0\r\n',
    'Hawks, spring\n\nJersey #,Player,Pos\n7.0,"Lee, Sam",PG\n23.0,"O’Neil-Park, Zoë",C',
    'Surname\tFirst name\tAge\tShirt\tPosition\nLee\tSam\t13\t7\t1\nO’Neil-Park\tZoë\t12\t23\t5',
    '#,Parent name,Name,Jersey,Pos\n1,Jo,Sam Lee,7,PG\n2,"Al\nand Kim",Zoë O’Neil-Park,23,C',
    'No,Name,Pos\n7,Sam Lee,PG\nNo,Name,Pos\n23,Zoë O’Neil-Park,C',
    '| # | Name | Pos |\n|---|---|---|\n| 7 | Sam Lee | PG |\n| 23 | Zoë O’Neil-Park | C |',
  ])('reads %j', (text) => {
    expect(parseRoster(text)).toEqual(EXPECTED_ROWS);
  });

  it('gives the same players for any column order, delimiter, quoting and header', () => {
    const formArbitrary = fc.record({
      columns: fc.shuffledSubarray(['number', 'name', 'position'], { minLength: 3 }),
      delimiter: fc.constantFrom('\t', ',', ';'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      header: fc.boolean(),
    });

    fc.assert(
      fc.property(formArbitrary, fc.constantFrom('', 'Squad list\n\n'), (form, title) => {
        expect(parseRoster(title + Papa.unparse(EXPECTED_ROWS, form))).toEqual(EXPECTED_ROWS);
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it.each([
    ['G', 'SG'],
    ['F', 'SF'],
    ['G-F', 'SF'],
    ['F/C', 'PF'],
    ['Power Forward', 'PF'],
    ['SG/SF', 'SG'],
  ])('reads the position %s as %s', (text, expected) => {
    expect(parseRoster(`7\tSam\t${text}`)[0].position).toBe(expected);
  });

  it('does not take an age for a missing number', () => {
    expect(parseFields('7\tSam\tPG\t13\n\tAna\tC\t12')[1]).toEqual([null, 'Ana', 'C']);
  });

  it('does not take genders for positions', () => {
    expect(parseFields('7,Sam,F\n8,Bo,M')[0]).toEqual([7, 'Sam', null]);
  });

  it.each([
    ['ages before the numbers', 'Sam\t13\t7\tPG\nAna\t12\t23\tC'],
    ['home and away numbers', 'Name,Home #,Away #,Pos\nSam,7,8,PG\nAna,22,23,C'],
    ['a count beside other numbers', '1,Sam,13,PG\n2,Ana,12,C'],
    ['numbers that count the rows', '1,Sam,PG\n2,Ana,C\n3,Bo,SF'],
    ['numbers under an unknown heading', 'Name,PTS,Pos\nSam,14,PG\nAna,6,C'],
    ['numbers that repeat', 'Sam,13,PG\nAna,12,C\nBo,13,SF\nCy,12,PF'],
  ])('asks for the number column of a table with %s', (_description, text) => {
    expect(parseRoster(text)[0].errors).toMatchObject([{ message: 'Choose the number column' }]);
  });
});

describe('row errors', () => {
  it.each([
    [',Sam,PG', 'number', 'No number'],
    ['TBC,Sam,PG', 'number', 'No number'],
    ['00,Sam,PG', 'number', "“00”: 00 can't be saved. Use any free number from 0 to 99"],
    ['123,Sam,PG', 'number', '“123”: Use a number from 0 to 99'],
    ['4,Sam,PG', 'number', 'Number 4 is already used by Maya'],
    ['7 Sam 13 PG', 'name', 'Check against “7 Sam 13 PG”'],
    ['7 Sam PG - sore ankle', 'name', 'Check against “7 Sam PG - sore ankle”'],
    ['7,Sam 2,PG', 'name', 'Check the name'],
    ['7,Late: Sam,PG', 'name', 'Check the name'],
    ['7,Sam (C),PG', 'name', 'Check the name'],
    ['7,Sam injured,PG', 'name', 'Check the name'],
    ['7,Sam & Bo,PG', 'name', 'Check the name'],
    ['7,maya,PG', 'name', 'This name is in the list twice'],
    ['7,,PG', 'name', 'No name'],
    [`7,${'a'.repeat(31)},PG`, 'name', 'Shorten the name to 30 characters'],
    ['7,Sam,', 'position', 'No position'],
    ['7,Sam,Goalie', 'position', '“Goalie” is not a position'],
  ])('names the cause for the row %j', (line, field, message) => {
    expect(parseRoster(`4,Maya,C\n5,Ana,SF\n${line}`)[2].errors).toMatchObject([
      { field, message },
    ]);
  });

  it.each(['Number,Position\n7,PG', '7\t\tPG\t2013-04-02'])(
    'reports the missing name column of %j',
    (text) => {
      expect(parseRoster(text)).toMatchObject([{ number: 7, errors: [{ message: 'No name' }] }]);
    },
  );

  it('reports an error for every absent field of any text', () => {
    const unit = fc.constantFrom('Sam', 'PG', 'C', '7', '00', 'Name', ...'# ,;\t\n"-.(');

    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (text) => {
        for (const row of parseRoster(text)) {
          const absentFields = ['number', 'name', 'position'].filter((key) => row[key] === null);
          expect(row.errors.map(({ field }) => field)).toEqual(
            expect.arrayContaining(absentFields),
          );
        }
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});
