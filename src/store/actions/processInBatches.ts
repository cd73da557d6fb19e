import { rejectAfterAbort } from '../../sync/RetryingTask';
import { yieldToEventLoop } from '../../sync/yieldToEventLoop';

/** Runs processBatch on consecutive batches, and lets the screen respond between them. Rejects once signal aborts. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  signal: AbortSignal,
  processBatch: (batch: Item[], processedCount: number) => void | Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += batchSize) {
    await rejectAfterAbort(yieldToEventLoop(), signal);
    const batch = items.slice(index, index + batchSize);
    await processBatch(batch, index + batch.length);
  }
}
