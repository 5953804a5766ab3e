import { afterEach, describe, expect, it, vi } from 'vitest';

import type { ExportRequest } from '@/domain/export/exportRequest';
import { MAX_PACE_MS } from '@/domain/limits';
import type { ProgressListener } from '@/domain/timeSlices';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { exportFile } from '@/store/export/exportFile';
import {
  buildDrawing,
  buildPlay,
  buildScene,
  buildSquad,
  buildToken,
} from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { TOP, WING } from '@/tests/support/sceneBuilders';

const FORMATS = ['picture', 'gif', 'playbook', 'callSheet'] as const;

const scene = buildScene({
  note: 'Maya waits for Priya.',
  tokens: [buildToken({ label: 'Maya', number: 4, x: TOP[0], y: TOP[1] })],
  drawings: [buildDrawing({ type: 'TEXT', text: 'Priya here' })],
});
const play = drawStrokes(buildPlay({ name: 'Maya iso', tags: ['Priya'], scenes: [scene] }), 0, [
  ['AUTO', TOP, WING],
]);

async function createExporter() {
  const { store, services } = await createTestStore({
    squads: [buildSquad({ playerNames: ['Priya'] })],
  });
  const controller = new AbortController();
  function runExport(overrides: Partial<ExportRequest>, onProgress: ProgressListener = () => {}) {
    const request: ExportRequest = {
      plays: [play],
      title: 'Sets for Priya',
      format: 'playbook',
      sceneIndex: 0,
      optionId: null,
      isShowingNames: false,
      ...overrides,
    };
    return store.dispatch(exportFile(request, controller.signal, onProgress));
  }
  function getExportedText() {
    const { capture, sharing } = services;
    return JSON.stringify([capture.pictures, sharing.printedDocuments]);
  }
  return { services, controller, runExport, getExportedText };
}

afterEach(() => {
  vi.useRealTimers();
});

describe.each(FORMATS)('a %s', (format) => {
  it('holds no name by default', async () => {
    const { runExport, getExportedText } = await createExporter();

    await runExport({ format });

    expect(getExportedText()).toContain('4 iso');
    expect(getExportedText()).not.toMatch(/Maya|Priya/);
  });

  it('holds names on request', async () => {
    const { runExport, getExportedText } = await createExporter();

    await runExport({ format, isShowingNames: true });

    expect(getExportedText()).toContain('Maya iso');
  });

  it('is not shared after a cancel', async () => {
    const { runExport, controller, services } = await createExporter();
    const result = runExport({ format });

    controller.abort();

    expect(await result).toEqual({ ok: false, failure: { kind: 'cancelled' } });
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('times out when the device does not answer', async () => {
    const { runExport, services } = await createExporter();
    vi.spyOn(services.sharing, 'printPdf').mockReturnValue(new Promise(() => {}));
    vi.spyOn(services.capture, 'capturePng').mockReturnValue(new Promise(() => {}));
    vi.useFakeTimers();

    const result = runExport({ format });
    await vi.advanceTimersByTimeAsync(60_000);

    expect(await result).toEqual({ ok: false, failure: { kind: 'timeout' } });
  });
});

describe('exportFile', () => {
  it.each([
    ['picture', [play], '4 iso.png'],
    ['gif', [play], '4 iso.gif'],
    ['playbook', [play], '4 iso.pdf'],
    ['callSheet', [play, play], 'Sets for 1 call sheet.pdf'],
  ] as const)('keeps names out of the file name of a %s', async (format, plays, expectedName) => {
    const { runExport, services } = await createExporter();

    await runExport({ format, plays });

    expect(services.sharing.sharedFiles[0].name).toBe(expectedName);
  });

  it.each([
    ['US', 'Letter'],
    ['CA', 'Letter'],
    ['GB', 'A4'],
    [null, 'A4'],
  ])('prints in region %s on %s', async (regionCode, expectedPaperName) => {
    const { runExport, services } = await createExporter();
    services.device.regionCode = regionCode;

    await runExport({ format: 'playbook' });

    expect(services.sharing.printedDocuments[0].paper.name).toBe(expectedPaperName);
  });

  it('stops encoding a GIF at a cancel', async () => {
    const { runExport, controller } = await createExporter();
    const onProgress = vi.fn((fraction: number) => fraction > 0.5 && controller.abort());

    await runExport({ format: 'gif' }, onProgress);

    expect(onProgress.mock.calls.filter(([fraction]) => fraction > 0.5)).toHaveLength(1);
  });

  it('refuses an oversized PDF before building it', async () => {
    const { runExport } = await createExporter();
    const onProgress = vi.fn();

    const result = await runExport({ plays: Array(10_000).fill(play) }, onProgress);

    expect(result).toMatchObject({ failure: { kind: 'pdfTooLarge' } });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('refuses to print a PDF that turns out larger than its estimate', async () => {
    const { runExport } = await createExporter();

    // One oversized title is much faster to render than thousands of drawings.
    const result = await runExport({ title: 'x'.repeat(16_000_000), isShowingNames: true });

    expect(result).toEqual({ ok: false, failure: { kind: 'pdfTooLarge' } });
  });

  it('refuses a GIF of more than 60 seconds', async () => {
    const { runExport } = await createExporter();
    const scenes = Array.from({ length: 8 }, (_, order) =>
      buildScene({ order, durationMs: MAX_PACE_MS }),
    );

    const result = await runExport({ format: 'gif', plays: [buildPlay({ scenes })] });

    expect(result).toEqual({ ok: false, failure: { kind: 'gifTooLong', durationMs: 70_000 } });
  });
});
