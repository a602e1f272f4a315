/** Receives a fraction from 0 to 1. A long operation awaits it, which lets the screen repaint. */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = async () => undefined;

/** Maps the progress of one phase onto its share of the whole operation. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
