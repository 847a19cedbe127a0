/** A long computation that yields its progress, from 0 to 1, wherever it may be paused. */
export type SteppedTask<Result> = Generator<number, Result, void>;

/** Runs `task` as the stage of a longer task that spans the progress `from` to `to`. */
export function* scaleProgress<Result>(
  task: SteppedTask<Result>,
  from: number,
  to: number,
): SteppedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield from + step.value * (to - from);
    step = task.next();
  }
  return step.value;
}
