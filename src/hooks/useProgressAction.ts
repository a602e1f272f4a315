import { useState } from 'react';
import type { ReportProgress } from '@/domain/progress';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface ProgressAction<Arguments extends unknown[]> extends AsyncAction<Arguments> {
  /** Null until the action first reports, and again once it reports 1 or ends. */
  progress: number | null;
}

const REPAINT_INTERVAL_MS = 100;

/** A `useAsyncAction` for a long operation. */
export function useProgressAction<Arguments extends unknown[]>(
  action: (reportProgress: ReportProgress, ...actionArguments: Arguments) => Promise<unknown>,
  showError?: (message: string) => void,
): ProgressAction<Arguments> {
  const [progress, setProgress] = useState<number | null>(null);

  async function runWithProgress(...actionArguments: Arguments): Promise<void> {
    let lastRepaintMs = 0;
    async function reportProgress(fraction: number): Promise<void> {
      if (fraction >= 1) return setProgress(null);
      if (Date.now() - lastRepaintMs < REPAINT_INTERVAL_MS) return;
      setProgress(fraction);
      // Only a timer lets React Native paint: its `setImmediate` is a microtask.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastRepaintMs = Date.now();
    }
    await action(reportProgress, ...actionArguments).finally(() => setProgress(null));
  }

  return { ...useAsyncAction(runWithProgress, { showError }), progress };
}
