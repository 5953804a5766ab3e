import { describe, expect, it } from 'vitest';

import { parseJerseyNumber } from '@/domain/squad/jerseyNumber';

describe('parseJerseyNumber', () => {
  it.each([
    '7',
    '07',
    '#7',
    '# 7',
    'No. 7',
    '№7',
    '7.0',
    '7,00',
    '7.',
    "'07",
    ' 7 ',
    '７',
    '٧',
    '۷',
  ])('reads "%s" as 7', (text) => {
    expect(parseJerseyNumber(text)).toEqual({ ok: true, value: 7 });
  });

  it.each([0, 99])('accepts the boundary value %i', (number) => {
    expect(parseJerseyNumber(String(number))).toEqual({ ok: true, value: number });
  });

  it.each(['00', '#00'])('rejects "%s" and asks for a free number', (text) => {
    expect(parseJerseyNumber(text)).toEqual({
      ok: false,
      failure: "00 can't be saved. Use any free number from 0 to 99",
    });
  });

  it.each(['100', '-1', '7.5', '1e1', 'seven', '7 8'])('rejects "%s" with the range', (text) => {
    expect(parseJerseyNumber(text)).toEqual({ ok: false, failure: 'Use a number from 0 to 99' });
  });

  it('asks for a number when the text is blank', () => {
    expect(parseJerseyNumber('  ')).toEqual({ ok: false, failure: 'Enter a number' });
  });
});
