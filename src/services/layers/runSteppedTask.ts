import { delay } from 'es-toolkit/promise/delay';

import type { SteppedTask } from '../../core/layers/steppedTask';

/** React Native fires a timer once per frame, so a shorter slice would mostly wait. */
const TIME_SLICE_MS = 24;

export interface TaskOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Runs `task` in time slices, between which the UI handles touches and renders. */
export async function runSteppedTask<Result>(
  task: SteppedTask<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  let step = task.next();
  while (!step.done) {
    if (performance.now() >= sliceEndMs) {
      onProgress?.(step.value);
      await delay(0, { signal });
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    }
    step = task.next();
  }
  return step.value;
}
