import { Mutex } from 'async-mutex';
import { useCallback, useState } from 'react';
import { createJob, yieldToEventLoop } from '../utils/job';

/** Runs long jobs one at a time. `activeJob` is `{ ...details, progress, cancelJob }`, or null. */
export const useJobRunner = () => {
  const [mutex] = useState(() => new Mutex());
  const [activeJob, setActiveJob] = useState(null);

  const runJob = useCallback(
    (details, task) =>
      mutex.runExclusive(async () => {
        const controller = new AbortController();
        const showProgress = (progress) => setActiveJob({ ...details, progress, cancelJob: () => controller.abort() });
        showProgress(0);
        try {
          await yieldToEventLoop();
          return await task(createJob({ onProgress: showProgress, signal: controller.signal }));
        } finally {
          setActiveJob(null);
        }
      }),
    [mutex],
  );

  return { activeJob, runJob };
};
