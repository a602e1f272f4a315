import { useRef, useState } from 'react';
import { showToast } from '@/components/common/showToast';
import { PlanLimitError } from '@/domain/plans';
import { describeError } from '@/i18n/describeError';
import { openPaywall } from './plan';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

interface AsyncActionOptions {
  showError?: (message: string) => void;
  /** For a fast action after which another record takes its place under the finger. */
  hasCooldown?: boolean;
}

const DOUBLE_TAP_INTERVAL_MS = 450;

function showErrorToast(message: string): void {
  showToast(message, { isError: true });
}

/** Runs what a tap starts: ignores a second tap meanwhile, and reports a failure to the user. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { showError = showErrorToast, hasCooldown }: AsyncActionOptions = {},
): AsyncAction<Arguments> {
  // A double tap arrives before the render that would disable the button.
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function releaseLock(): void {
    isLockedRef.current = false;
  }

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (error instanceof PlanLimitError) openPaywall(error.resource);
      else showError(describeError(error));
    } finally {
      if (hasCooldown) setTimeout(releaseLock, DOUBLE_TAP_INTERVAL_MS);
      else releaseLock();
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
