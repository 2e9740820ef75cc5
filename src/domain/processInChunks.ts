const CHUNK_SIZE = 500;

/** Calls `processChunk` for consecutive slices of `items`, yielding to the event loop between them. */
export async function processInChunks<T>(
  items: readonly T[],
  processChunk: (chunk: T[], startIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE), startIndex);
  }
}
