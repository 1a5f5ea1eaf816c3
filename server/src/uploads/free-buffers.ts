import { MessageChannel } from 'node:worker_threads';

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Frees buffers at once, by transferring them to a closed port; they are empty afterwards. Left to the garbage
 * collector, an upload's socket buffers set off full collections, which cost more than the upload itself.
 */
export function freeBuffers(buffers: readonly Buffer[]): void {
  // A slice may share its memory with buffers that are still in use.
  const owners = buffers.filter(({ buffer, length }) => length === buffer.byteLength);
  nowhere.postMessage(
    null,
    owners.map(({ buffer }) => buffer as ArrayBuffer),
  );
}
