const CONCURRENCY = 8;

/** Calls `processItem` for every item, with a bounded number of calls in flight. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = items.values();
  await Promise.all(
    Array.from({ length: CONCURRENCY }, async () => {
      for (const item of sharedIterator) await processItem(item);
    }),
  );
}
