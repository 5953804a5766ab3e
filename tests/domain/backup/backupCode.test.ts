import { describe, expect, it } from 'vitest';

import {
  createBackupCode,
  formatBackupCode,
  formatBackupCodeMessage,
  parseBackupCode,
} from '@/domain/backup/backupCode';
import { backupCodeSchema } from '@/domain/schemas/backup';

const BACKUP_CODE = '7KQ4M2XD9HTBW5RC3F01';

describe('createBackupCode', () => {
  it('creates a code that the server accepts', () => {
    expect(backupCodeSchema.safeParse(createBackupCode()).success).toBe(true);
  });

  it('creates a different code each time', () => {
    expect(createBackupCode()).not.toBe(createBackupCode());
  });
});

it('formats a code in groups of four', () => {
  expect(formatBackupCode(BACKUP_CODE)).toBe('7KQ4-M2XD-9HTB-W5RC-3F01');
});

describe('parseBackupCode', () => {
  it.each([
    ['dashes', '7KQ4-M2XD-9HTB-W5RC-3F01'],
    ['lower case and spaces', ' 7kq4 m2xd 9htb w5rc 3f01\n'],
    ['O for 0 and I for 1', '7KQ4M2XD9HTBW5RC3FOI'],
    ['o for 0 and l for 1', '7KQ4M2XD9HTBW5RC3Fol'],
    ['typographic dashes', '7KQ4–M2XD—9HTB‑W5RC−3F01'],
    ['invisible marks', '\u202a7KQ4\u200bM2XD\u00a09HTB\ufeffW5RC3F01\u202c'],
    ['full-width characters', '７ＫＱ４－M2XD-9HTB-W5RC-3F01'],
    ['straight quotes', '"7KQ4-M2XD-9HTB-W5RC-3F01"'],
    ['curly quotes and a full stop', '“7KQ4 M2XD 9HTB W5RC 3F01”.'],
    ['chat formatting', '*`7KQ4M2XD9HTBW5RC3F01`*'],
    ['a message around it', '[18:42] Sam: my code is 7KQ4-M2XD-9HTB-W5RC-3F01, keep it safe!'],
    ['the label that Send code adds', formatBackupCodeMessage(BACKUP_CODE)],
  ])('accepts a code with %s', (_description, text) => {
    expect(parseBackupCode(text)).toEqual({ ok: true, value: BACKUP_CODE });
  });

  it.each([
    [' ', 'Enter your backup code.'],
    ['7KQ4-M2XD', 'A backup code has 20 letters and digits. This one has 8.'],
    [`${BACKUP_CODE}7`, 'A backup code has 20 letters and digits. This one has 21.'],
    ['7KQ4-M2XD-9HTB-W5RC-3F0U', 'A backup code never contains “U”.'],
    ['7KQ4🏀', 'A backup code never contains “🏀”.'],
  ])('names the cause when it rejects "%s"', (text, message) => {
    expect(parseBackupCode(text)).toEqual({ ok: false, failure: { message } });
  });
});
