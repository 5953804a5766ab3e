import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createId } from '@/domain/ids';
import { playSchema } from '@/domain/schemas/play';
import { findShownNames, removePlayerNames } from '@/domain/sharing/playerNames';
import { buildDrawing, buildPlay, buildScene, buildToken } from '@/tests/support/builders';

function rewriteNote(note: string, tokens: Parameters<typeof buildToken>[0][], knownPlayers = []) {
  const play = buildPlay({ scenes: [buildScene({ note, tokens: tokens.map(buildToken) })] });
  return removePlayerNames(play, knownPlayers).scenes[0].note;
}

describe('removePlayerNames', () => {
  it.each([
    ['Sam Jones', 'Sam Jones cuts', '4 cuts'],
    ['Sam Jones', 'Pass to JONES, then sam shoots', 'Pass to 4, then 4 shoots'],
    ['Sam Jones', 'Use Sam’s screen', 'Use 4’s screen'],
    ['Sam Jones', 'Find Sam. Sam shoots', 'Find 4. 4 shoots'],
    ['Sam Jones', 'Same side as Samira', 'Same side as Samira'],
    ['Sam A.', 'Give Sam a screen. A cut follows', 'Give 4 a screen. A cut follows'],
    ['Sam A.', 'Sam A cuts', '4 cuts'],
    ['A.J.', 'A.J. cuts', '4. cuts'],
    ['A.J.', 'AJ cuts', '4 cuts'],
    ['José', 'Jose and Jose\u0301', '4 and 4'],
    ["Mary-Jo O'Neil", 'Mary-Jo, O’Neil', '4, 4'],
    ["Mary-Jo O'Neil", 'Maryjo, oneil', '4, 4'],
    ['Иван', 'иван бросает', '4 бросает'],
    ['王小明', '传给小明投篮', '传给4投篮'],
  ])('for a player 4 named %s turns "%s" into "%s"', (label, note, expected) => {
    expect(rewriteNote(note, [{ label, number: 4 }])).toBe(expected);
  });

  it('writes a defender as the court does', () => {
    expect(rewriteNote('Sam helps', [{ kind: 'DEFENCE', label: 'Sam', number: 4 }])).toBe(
      'x4 helps',
    );
  });

  it('writes "a player" for one without a number', () => {
    expect(rewriteNote('Find Sam', [{ label: 'Sam', number: null }])).toBe('Find a player');
  });

  it('writes "a player" for a word that two players share', () => {
    const tokens = [
      { label: 'Sam Jones', number: 4 },
      { label: 'Sam Lee', number: 5 },
    ];

    expect(rewriteNote('Sam Lee finds Sam', tokens)).toBe('5 finds a player');
  });

  it('prefers the player in the play to one of the same name in a squad', () => {
    const squadPlayers = [{ name: 'Sam Lee', numberText: '23' }];

    expect(rewriteNote('Find Sam', [{ label: 'Sam', number: 4 }], squadPlayers)).toBe('Find 4');
  });

  it('leaves no name in the title, an option, a label or a text drawing', () => {
    const play = buildPlay({
      name: 'Sam iso',
      options: [{ id: createId(), name: 'Sam drives' }],
      tokens: [buildToken({ label: 'Sam' })],
      drawings: [buildDrawing({ type: 'TEXT', text: 'Go Sam!' })],
    });

    expect(JSON.stringify(removePlayerNames(play, []))).not.toContain('Sam');
  });

  it('gives a valid play in which no name is found, for any names and text', () => {
    const word = fc.constantFrom('Al', 'Alley', 'a', 'A', 'J', 'Player', 'x', 'é', '明', '🏀', '7');
    const separator = fc.constantFrom(' ', '', '-', '.', '. ', '’');
    const createText = (maxLength: number) =>
      fc
        .array(fc.tuple(word, separator), { minLength: 1, maxLength: 20 })
        .map((parts) => parts.flat().join(''))
        .filter((text) => text.length <= maxLength);

    fc.assert(
      fc.property(createText(30), createText(60), (name, title) => {
        const players = [{ name, numberText: null }];

        const play = removePlayerNames(buildPlay({ name: title }), players);

        expect(playSchema.safeParse(play).success).toBe(true);
        expect([...findShownNames(play.name, [play], players)]).toEqual([]);
      }),
      { seed: 15, numRuns: 500 },
    );
  });
});
