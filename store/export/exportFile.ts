import { getItem } from '@/domain/arrays';
import { removeExportNames } from '@/domain/export/exportNames';
import {
  type ExportFailure,
  type ExportRequest,
  FILE_TYPES,
  findExportRefusal,
  getFileName,
} from '@/domain/export/exportRequest';
import { encodeGif } from '@/domain/gif/encodeGif';
import type { CapturePng } from '@/domain/gif/sprites';
import { getPaper } from '@/domain/pdf/paper';
import { buildPdfHtml } from '@/domain/pdf/pdfHtml';
import { buildScenePicture } from '@/domain/picture/playCard';
import type { Result } from '@/domain/result';
import { listNameablePlayers } from '@/domain/sharing/formerPlayers';
import { type ProgressListener, scaleProgress, yieldToEventLoop } from '@/domain/timeSlices';
import type { Services } from '@/services/services';
import type { FileContent } from '@/services/sharing/sharing';
import type { AppThunk } from '@/store/store';

const CAPTURE_TIMEOUT_MS = 15_000;
const PRINT_BASE_TIMEOUT_MS = 30_000;
/** 10 s for each megabyte of HTML. */
const PRINT_TIMEOUT_MS_PER_CHARACTER = 0.01;

// The progress at the end of each step. Printing reports none of its own.
const NAMES_PROGRESS = 0.05;
const HTML_PROGRESS = 0.9;

class TimeoutError extends Error {}

function applyTimeout<Value>(request: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result in ${timeoutMs} ms`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function createFileContent(
  { plays, title, format, sceneIndex, optionId }: ExportRequest,
  { capture, device, sharing }: Services,
  onProgress: ProgressListener,
): Promise<Result<FileContent, ExportFailure>> {
  const play = getItem(plays, 0);
  const capturePng: CapturePng = (picture) =>
    applyTimeout(capture.capturePng(picture), CAPTURE_TIMEOUT_MS);
  if (format === 'picture') {
    return { ok: true, value: { base64: await capturePng(buildScenePicture(play, sceneIndex)) } };
  }
  if (format === 'gif') {
    return { ok: true, value: { bytes: await encodeGif(play, optionId, capturePng, onProgress) } };
  }

  const paper = getPaper(device.getRegionCode());
  const html = await buildPdfHtml(
    { plays, title, layout: format, paper },
    scaleProgress(onProgress, 0, HTML_PROGRESS),
  );
  if (!html.ok) return html;
  onProgress(HTML_PROGRESS);
  const timeoutMs = PRINT_BASE_TIMEOUT_MS + html.value.length * PRINT_TIMEOUT_MS_PER_CHARACTER;
  return { ok: true, value: await applyTimeout(sharing.printPdf(html.value, paper), timeoutMs) };
}

/**
 * Makes a file and opens the share sheet with it. Once `signal` is aborted, the work stops at its
 * next progress report and nothing is shared.
 */
export function exportFile(
  request: ExportRequest,
  signal: AbortSignal,
  onProgress: ProgressListener,
): AppThunk<Promise<Result<void, ExportFailure | { kind: 'cancelled' }>>> {
  function reportProgress(fraction: number): void {
    if (signal.aborted) throw new Error('signal is aborted');
    onProgress(fraction);
  }

  return async (_dispatch, getState, services) => {
    const { format, plays } = request;
    const refusal = findExportRefusal(request);
    if (refusal) return { ok: false, failure: refusal };

    const releaseScreen = services.device.keepScreenAwake();
    try {
      await yieldToEventLoop();
      const content = request.isShowingNames
        ? request
        : await removeExportNames(
            request,
            listNameablePlayers(getState().squads, plays),
            scaleProgress(reportProgress, 0, NAMES_PROGRESS),
          );
      await yieldToEventLoop();
      const result = await createFileContent(
        { ...request, ...content },
        services,
        scaleProgress(reportProgress, NAMES_PROGRESS, 1),
      );
      if (!result.ok) return result;
      reportProgress(1);
      await services.sharing.shareFile({
        name: getFileName(content, format),
        type: FILE_TYPES[format],
        content: result.value,
      });
      return { ok: true, value: undefined };
    } catch (error) {
      if (signal.aborted) return { ok: false, failure: { kind: 'cancelled' } };
      if (error instanceof TimeoutError) return { ok: false, failure: { kind: 'timeout' } };
      console.warn(`Failed to export ${plays.length} plays in format "${format}"`, error);
      return { ok: false, failure: { kind: 'deviceError' } };
    } finally {
      releaseScreen();
    }
  };
}
