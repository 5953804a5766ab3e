const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 20;

/** Spaces, the dashes that keyboards substitute, and the invisible marks that pasting adds. */
const SEPARATOR_PATTERN = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;

/** Text up to a colon, such as the start of the message that `formatBackupCodeMessage` returns. */
const LABEL_PATTERN = /^[^:]*:/;

type ParseResult = { ok: true; backupCode: string } | { ok: false; message: string };

/** Returns 100 random bits. 256 is a multiple of the alphabet size, so the remainder is unbiased. */
export function createBackupCode(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(CODE_LENGTH));
  return Array.from(bytes, (byte) => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length]).join('');
}

/** Inserts a dash after each group of four characters. */
export function formatBackupCode(backupCode: string): string {
  return backupCode.replace(/.{4}(?=.)/g, '$&-');
}

export function formatBackupCodeMessage(backupCode: string): string {
  return `Pindown backup code: ${formatBackupCode(backupCode)}`;
}

/** Parses typed or pasted `text`. Ignores case and separators, and reads O as 0 and I or L as 1. */
export function parseBackupCode(text: string): ParseResult {
  const backupCode = text
    .normalize('NFKC')
    .replace(LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

  if (backupCode === '') return { ok: false, message: 'Enter your backup code.' };
  const invalidCharacter = [...backupCode].find(
    (character) => !CROCKFORD_ALPHABET.includes(character),
  );
  if (invalidCharacter !== undefined) {
    return { ok: false, message: `A backup code never contains “${invalidCharacter}”.` };
  }
  if (backupCode.length !== CODE_LENGTH) {
    return {
      ok: false,
      message: `A backup code has ${CODE_LENGTH} letters and digits. This one has ${backupCode.length}.`,
    };
  }
  return { ok: true, backupCode };
}
