import type { IconName } from '@/components/ui/Icon';
import type { ExportFailure, FileFormat } from '@/domain/export/exportRequest';
import { MAX_GIF_DURATION_MS } from '@/domain/limits';

interface FormatChoice {
  value: FileFormat;
  label: string;
  icon: IconName;
}

const PLAY_FORMATS: FormatChoice[] = [
  { value: 'picture', label: 'Picture', icon: 'image-outline' },
  { value: 'gif', label: 'GIF', icon: 'file-gif-box' },
  { value: 'playbook', label: 'PDF', icon: 'file-pdf-box' },
];

const LIST_FORMATS: FormatChoice[] = [
  { value: 'playbook', label: 'Playbook', icon: 'file-pdf-box' },
  { value: 'callSheet', label: 'Call sheet', icon: 'view-grid-outline' },
];

export function listFormatChoices(playCount: number): FormatChoice[] {
  return playCount === 1 ? PLAY_FORMATS : LIST_FORMATS;
}

export const FILE_NOUNS: Record<FileFormat, string> = {
  picture: 'picture',
  gif: 'GIF',
  playbook: 'PDF',
  callSheet: 'PDF',
};

export function describeExportFailure(
  failure: ExportFailure,
  format: FileFormat,
): { title: string; message: string } {
  switch (failure.kind) {
    case 'gifTooLong':
      return {
        title: 'Too long for a GIF',
        message: `A GIF holds ${MAX_GIF_DURATION_MS / 1000} seconds, and this play runs for ${Math.ceil(failure.durationMs / 1000)}. Send a link or a PDF instead.`,
      };
    case 'gifWithoutMotion':
      return {
        title: 'Nothing moves yet',
        message: 'Draw a cut or a pass first, or send a picture.',
      };
    case 'pdfTooLarge':
      return {
        title: 'Too much for one PDF',
        message: failure.fittingPlayCount
          ? `A PDF holds about ${failure.fittingPlayCount} of these plays. Export them in parts.`
          : 'Export fewer plays at a time, or erase some drawings.',
      };
    case 'timeout':
      return {
        title: `The ${FILE_NOUNS[format]} took too long`,
        message: 'Try again, and keep Pindown open until it is ready.',
      };
    case 'deviceError':
      return {
        title: `Can't export the ${FILE_NOUNS[format]}`,
        message: 'Check that this phone has free storage, then try again.',
      };
  }
}
