import { MAX_PLAY_NAME_LENGTH } from '@/domain/limits';

/** Keeps only the characters of `title` that every file system and file URI accepts. */
export function getPdfFileName(title: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [
    'Pindown',
  ];
  const baseName = Array.from(words.join(' ')).slice(0, MAX_PLAY_NAME_LENGTH).join('');
  return `${baseName.trim()}.pdf`;
}
