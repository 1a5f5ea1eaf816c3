/**
 * Gives the items of all `sources` in order, while `lanes` of them are at work at once. A source whose turn has
 * not come pauses at `maxWaiting` items.
 */
export async function* readAhead<Item>(
  sources: AsyncIterator<Item>[],
  { lanes, maxWaiting }: { lanes: number; maxWaiting: number },
): AsyncGenerator<Item> {
  const running: ReadableStream<Item>[] = [];
  for (const source of sources) {
    running.push(start(source, maxWaiting));
    if (running.length === lanes) yield* drain(running.splice(0, 1));
  }
  yield* drain(running);
}

function start<Item>(source: AsyncIterator<Item>, highWaterMark: number): ReadableStream<Item> {
  const pull = async (controller: ReadableStreamDefaultController<Item>): Promise<void> => {
    const next = await source.next();
    if (next.done) controller.close();
    else controller.enqueue(next.value);
  };
  return new ReadableStream({ pull }, { highWaterMark });
}

async function* drain<Item>(streams: ReadableStream<Item>[]): AsyncGenerator<Item> {
  for (const stream of streams) {
    const reader = stream.getReader();
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  }
}
