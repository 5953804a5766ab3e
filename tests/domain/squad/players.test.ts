import { describe, expect, it } from 'vitest';

import { parseOpponentName } from '@/domain/squad/names';
import { validatePlayerDraft } from '@/domain/squad/playerDraft';
import { getLeastUsedPosition, getShortNames } from '@/domain/squad/players';

const DRAFT = { numberText: '7', name: 'Sam Lee', position: 'PG', merit: 3 };

describe('validatePlayerDraft', () => {
  it.each(['Zoë O’Neil', '李明', 'محمد علي', 'Дарья', 'अर्जुन', 'Sam 🏀'])(
    'keeps the name "%s"',
    (name) => {
      expect(validatePlayerDraft({ ...DRAFT, name }, []).value.name).toBe(name);
    },
  );

  it('removes extra white space from the name', () => {
    expect(validatePlayerDraft({ ...DRAFT, name: ' Sam\u00a0 Lee ' }, []).value.name).toBe(
      'Sam Lee',
    );
  });

  it('rejects the number of a teammate and names them', () => {
    const result = validatePlayerDraft({ ...DRAFT, numberText: '07' }, [
      { number: 7, name: 'Ana' },
    ]);

    expect(result).toEqual({ ok: false, failure: { number: 'Number 7 is already used by Ana' } });
  });

  it('rejects a name of 31 characters', () => {
    const { failure } = validatePlayerDraft({ ...DRAFT, name: 'a'.repeat(31) }, []);

    expect(failure).toEqual({ name: 'Shorten the name to 30 characters' });
  });

  it('reports both blank fields at once', () => {
    const { failure } = validatePlayerDraft({ ...DRAFT, numberText: '', name: ' ' }, []);

    expect(failure).toEqual({ number: 'Enter a number', name: 'Enter a name' });
  });
});

it.each([
  ['Sam Lee', 'Samira Khan', 'Sam'],
  ['Sam Lee', 'Sam Cole', 'Sam L'],
  ['Sam Lee', 'Sam Lopez', 'Sam Lee'],
  ['Sam Lee', 'sam cole', 'Sam L'],
  ['Sam Ray Lee', 'Sam Jo Lee', 'Sam Ray Lee'],
  ['Sam Lee', 'Sam', 'Sam L'],
  ['Sam', 'Sam Cole', 'Sam'],
])('shortens "%s" beside "%s" to "%s"', (name, otherName, expected) => {
  const players = [
    { id: 'a', name },
    { id: 'b', name: otherName },
  ];

  expect(getShortNames(players).get('a')).toBe(expected);
});

it('finds the first position that the squad lacks', () => {
  expect(getLeastUsedPosition([{ position: 'PG' }, { position: 'SF' }])).toBe('SG');
});

it('drops a typed "vs" from the opponent', () => {
  expect(parseOpponentName('vs. Dock Street')).toEqual({ ok: true, value: 'Dock Street' });
});
