import type { Result } from '@/domain/result';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 20;

/** Spaces, punctuation, invisible marks, the minus sign, and the symbols of chat formatting. */
const SEPARATOR_PATTERN = /[\s\p{P}\p{Cf}\u2212`~<>]/gu;

/** A code as the app shows it, anywhere in a longer message. */
const FORMATTED_CODE_PATTERN = /\b[0-9a-z]{4}(?:\p{Pd}[0-9a-z]{4}){4}\b/iu;

/** Text up to a colon, such as the start of the message that `formatBackupCodeMessage` returns. */
const LABEL_PATTERN = /^[^:]*:/;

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

/** Parses typed or pasted `text`. Ignores case and punctuation, and reads O as 0 and I or L as 1. */
export function parseBackupCode(text: string): Result<string, { message: string }> {
  const normalizedText = text.normalize('NFKC');
  const codeText =
    FORMATTED_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(LABEL_PATTERN, '');
  const backupCode = codeText
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

  const message = describeInvalidCode(backupCode);
  return message === null ? { ok: true, value: backupCode } : { ok: false, failure: { message } };
}

function describeInvalidCode(backupCode: string): string | null {
  if (backupCode === '') return 'Enter your backup code.';
  const invalidCharacter = [...backupCode].find(
    (character) => !CROCKFORD_ALPHABET.includes(character),
  );
  if (invalidCharacter !== undefined) return `A backup code never contains “${invalidCharacter}”.`;
  if (backupCode.length === CODE_LENGTH) return null;
  return `A backup code has ${CODE_LENGTH} letters and digits. This one has ${backupCode.length}.`;
}
