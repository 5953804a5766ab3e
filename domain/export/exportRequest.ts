import { getItem } from '@/domain/arrays';
import { MAX_GIF_DURATION_MS, MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import { countFittingPlays, type PdfLayout } from '@/domain/pdf/pdfHtml';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import type { Play } from '@/domain/schemas/play';

export type FileFormat = 'picture' | 'gif' | PdfLayout;

export interface ExportContent {
  /** A picture or a GIF shows the first. */
  plays: readonly Play[];
  title: string;
}

export interface ExportRequest extends ExportContent {
  format: FileFormat;
  /** The scene of a picture. */
  sceneIndex: number;
  /** The option of a GIF. Null selects the first. */
  optionId: string | null;
  isShowingNames: boolean;
}

export type ExportFailure =
  | { kind: 'gifTooLong'; durationMs: number }
  | { kind: 'gifWithoutMotion' }
  | { kind: 'pdfTooLarge'; fittingPlayCount?: number }
  | { kind: 'timeout' }
  | { kind: 'deviceError' };

export interface FileType {
  extension: string;
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

const PDF_TYPE: FileType = { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' };

export const FILE_TYPES: Record<FileFormat, FileType> = {
  picture: { extension: 'png', mimeType: 'image/png', uti: 'public.png' },
  gif: { extension: 'gif', mimeType: 'image/gif', uti: 'com.compuserve.gif' },
  playbook: PDF_TYPE,
  callSheet: PDF_TYPE,
};

/** Returns why a file cannot be made, or null. It draws nothing, so it is quick. */
export function findExportRefusal({
  plays,
  format,
  optionId,
}: Pick<ExportRequest, 'plays' | 'format' | 'optionId'>): ExportFailure | null {
  if (format === 'picture') return null;
  if (format === 'gif') {
    const { durationMs } = buildTimeline(getItem(plays, 0), optionId);
    if (durationMs === 0) return { kind: 'gifWithoutMotion' };
    return durationMs > MAX_GIF_DURATION_MS ? { kind: 'gifTooLong', durationMs } : null;
  }
  const fittingPlayCount = countFittingPlays(plays, format);
  return fittingPlayCount < plays.length ? { kind: 'pdfTooLarge', fittingPlayCount } : null;
}

/** Keeps only the characters of the name that every file system and file URI accepts. */
export function getFileName({ plays, title }: ExportContent, format: FileFormat): string {
  const name = plays.length === 1 ? getItem(plays, 0).name : title;
  const words = name.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? ['Pindown'];
  const suffix = format === 'callSheet' ? ' call sheet' : '';
  const characters = Array.from(words.join(' ')).slice(0, MAX_PLAY_NAME_LENGTH - suffix.length);
  return `${characters.join('').trim()}${suffix}.${FILE_TYPES[format].extension}`;
}
