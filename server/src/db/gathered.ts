import DataLoader from 'dataloader';
import type { Database } from './database';

/**
 * Lets calls that arrive together share one statement. The embedded database runs one statement
 * at a time, so there the next calls go on gathering until the last statement has ended.
 */
export function gathered<Item, Result>(
  { kind }: Database,
  run: (items: readonly Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  let ended: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Item, Result>(
    (items) => {
      const results = run(items);
      if (kind === 'embedded') ended = Promise.allSettled([results]);
      return results;
    },
    {
      cache: false,
      maxBatchSize: 200,
      batchScheduleFn: (start) => void ended.then(() => setImmediate(start)),
    },
  );
  return (item) => loader.load(item);
}
