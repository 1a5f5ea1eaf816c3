import { MessageChannel } from 'node:worker_threads';

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Frees buffers at once, by transferring them to a closed port; they are empty afterwards. Left to the garbage
 * collector, an upload's socket buffers force a full collection every 64 MB, which costs more than the upload.
 */
export function freeBuffers(buffers: readonly Buffer[]): void {
  const owners = buffers.filter(({ buffer, length }) => length === buffer.byteLength);
  nowhere.postMessage(
    null,
    owners.map(({ buffer }) => buffer as ArrayBuffer),
  );
}
