import { processInBatches } from './job';

const STEP_SIZE = 1000;

const mergeRuns = async (left, right, compare, job) => {
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    merged.push(compare(left[leftIndex], right[rightIndex]) <= 0 ? left[leftIndex++] : right[rightIndex++]);
    if (merged.length % STEP_SIZE === 0) await job.reportProgress(0);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
};

/** A merge sort that yields between steps. One Array.sort with Android's collator would block the screen for seconds. */
export const sortIncrementally = async (elements, compare, job) => {
  const runs = [];
  await processInBatches(elements, job.createPhase(0, 0.5), (batch) => runs.push(batch.sort(compare)), STEP_SIZE);
  const initialRunCount = runs.length;
  while (runs.length > 1) {
    const phase = job.createPhase(1 - (0.5 * runs.length) / initialRunCount, 1);
    runs.push(await mergeRuns(runs.shift(), runs.shift(), compare, phase));
  }
  return runs[0] ?? [];
};
