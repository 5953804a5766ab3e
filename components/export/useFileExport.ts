import { useEffect, useRef, useState } from 'react';

import type { ExportRequest } from '@/domain/export/exportRequest';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { exportFile } from '@/store/export/exportFile';

import { describeExportFailure } from './exportText';

interface FileExport {
  /** From 0 to 1, or null while no export runs. */
  progress: number | null;
  /** Opens the share sheet with the file, or the Paywall first. Reports its own failure. */
  startExport: (request: ExportRequest) => void;
  cancelExport: () => void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useFileExport(onShared: () => void): FileExport {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const runGatedAction = useProGate();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => (): void => controllerRef.current?.abort(), []);

  function resetExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  async function runExport(request: ExportRequest): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    // Rounding to whole percentages limits a long GIF to a hundred renders.
    const result = await dispatch(
      exportFile(request, signal, (fraction) => setProgress(Math.round(100 * fraction) / 100)),
    );
    if (signal.aborted) return;
    resetExport();
    if (result.ok) onShared();
    else if (result.failure.kind !== 'cancelled') {
      const text = describeExportFailure(result.failure, request.format);
      notifications.showNotice({ kind: 'error', ...text });
    }
  }

  function startExport(request: ExportRequest): void {
    runGatedAction({ type: 'exportFile' }, () => void runExport(request));
  }

  return { progress, startExport, cancelExport: resetExport };
}
