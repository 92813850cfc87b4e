import { ITEM_BATCH_SIZE } from '../constants/storage';
import { CancellationError } from './errors';

const YIELD_INTERVAL_MS = 50;

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** The handle that long-running services take, for progress and cancellation through the abort `signal`. */
export const createJob = ({ onProgress, signal } = {}) => {
  let lastYieldTime = Date.now();

  /** Lets the screen render, and throws CancellationError once `signal` is aborted. */
  const reportOverallProgress = async (fraction) => {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new CancellationError('Job aborted by signal');
  };

  /** Settles like `promise`, or rejects as soon as `signal` is aborted. For native calls that cannot be interrupted. */
  const raceCancellation = (promise) =>
    new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new CancellationError('Job aborted by signal')));
      promise.then(resolve, reject);
    });

  const createScope = (reportProgress) => ({
    reportProgress,
    raceCancellation,
    /** A job whose progress from 0 to 1 maps to `start`..`end` of this one. */
    createPhase: (start, end) => createScope((fraction) => reportProgress(start + fraction * (end - start))),
  });
  return createScope(reportOverallProgress);
};

/** Calls `processBatch(batch, offset)` for consecutive slices of `elements`, reporting progress before each. */
export const processInBatches = async (elements, job, processBatch, batchSize = ITEM_BATCH_SIZE) => {
  for (let offset = 0; offset < elements.length; offset += batchSize) {
    await job.reportProgress(offset / elements.length);
    await processBatch(elements.slice(offset, offset + batchSize), offset);
  }
};

/** Calls `processElement(element, phase)` for each of `elements` in turn, with equal phases. Returns the results. */
export const processInPhases = async (elements, job, processElement) => {
  const results = [];
  for (const [index, element] of elements.entries()) {
    const phase = job.createPhase(index / elements.length, (index + 1) / elements.length);
    await phase.reportProgress(0);
    results.push(await processElement(element, phase));
  }
  return results;
};
