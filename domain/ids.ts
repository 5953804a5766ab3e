import { v4 } from 'uuid';

export function createId(): string {
  return v4();
}

const SEQUENCE_DIGIT_COUNT = 8;
let sequencePrefix: string | undefined;
let sequenceNumber = 0;

/**
 * Returns a UUID that differs from the previous one only in its last digits. Scenes and drawings are
 * most of a backup's ids, and random ones do not compress. Never use it for a secret or in a link.
 */
export function createSequentialId(): string {
  sequencePrefix ??= v4().slice(0, -SEQUENCE_DIGIT_COUNT);
  sequenceNumber += 1;
  return sequencePrefix + sequenceNumber.toString(16).padStart(SEQUENCE_DIGIT_COUNT, '0');
}
