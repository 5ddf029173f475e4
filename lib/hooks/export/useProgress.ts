import { useState } from 'react';

import type { ReportProgress } from '@/lib/export/fileTask';

/** The progress of a long task. Each report yields to the event loop, so that it can be drawn. */
export function useProgress(): { fraction: number; reportProgress: ReportProgress } {
  const [fraction, setFraction] = useState(0);

  function reportProgress(nextFraction: number): Promise<void> {
    setFraction(nextFraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  return { fraction, reportProgress };
}
