import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import { exportAll, type ExportProgress, type ExportResult } from '../../store/actions/exportAll';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; stage: ExportProgress['stage']; percent: number }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; result: ExportResult };

interface ExportControls {
  exportState: ExportState;
  startExport(): Promise<void>;
  cancelExport(): void;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function useExport(): ExportControls {
  const dispatch = useAppDispatch();
  const [exportState, setExportState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function showProgress({ stage, fraction }: ExportProgress): void {
    const nextState: ExportState = { status: 'running', stage, percent: Math.floor(fraction * 100) };
    setExportState(state => (isEqual(state, nextState) ? state : nextState));
  }

  async function startExport(): Promise<void> {
    if (abortControllerRef.current) {
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    showProgress({ stage: 'records', fraction: 0 });
    try {
      setExportState({
        status: 'done',
        result: await dispatch(exportAll({ signal, onProgress: showProgress })),
      });
    } catch (error) {
      setExportState(signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    }
    abortControllerRef.current = null;
  }

  return { exportState, startExport, cancelExport: () => abortControllerRef.current?.abort() };
}
