import { Semaphore } from 'async-mutex';

export const MAX_PARALLEL_REQUESTS = 2;

/** Maps at most `concurrency` items at a time. It rejects only after every task has ended. */
export async function mapWithConcurrency<Item, Result>(
  items: Item[],
  concurrency: number,
  runTask: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const semaphore = new Semaphore(concurrency);
  const results = items.map((item) => semaphore.runExclusive(() => runTask(item)));
  await Promise.allSettled(results);
  return Promise.all(results);
}
