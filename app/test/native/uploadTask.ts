import { afterInSystem, afterNatively, scheduler } from './clock';
import { disk, readFile } from './disk';
import { isAndroid, wakeBriefly } from './lifecycle';
import { network } from './network';
import { phoneState, processState } from './state';

const TICK_MS = 100;

export const transfers = phoneState(() => ({
  started: [] as { range: string; sentBytes: number }[],
  running: 0,
  /** What would have crashed an iPhone. */
  crashes: [] as string[],
}));
const heard = processState(() => ({ tasks: new Set() }));

/** OkHttp on Android. On iOS a background session, which outlives the app and starts over after a drop. */
export class FileSystemUploadTask {
  private readonly listeners = new Set<(progress: object) => void>();
  private cancelled = false;
  private completing = false;

  addListener(_name: 'progress', listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  cancel() {
    if (!isAndroid && this.completing) transfers.crashes.push('cancelled while completing');
    this.cancelled = true;
  }

  async start(url: string, { uri }, { httpMethod: method, headers }) {
    heard.tasks.add(this);
    // The call crosses to another thread, where a cancel that overtook it is forgotten.
    await new Promise((resolve) => afterNatively(0, resolve));
    this.cancelled = false;
    if (!isAndroid && !disk.files.has(uri)) transfers.crashes.push('uploaded a missing file');

    transfers.running += 1;
    const [outcome] = await Promise.allSettled([this.transfer(uri, { url, method, headers })]);
    transfers.running -= 1;
    this.completing = false;

    if (!heard.tasks.has(this)) return new Promise(() => {});
    if (scheduler.suspended) wakeBriefly();
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  private async transfer(uri: string, request) {
    const { bytes } = readFile(uri);
    const sentBytes = await this.sendBytes(bytes.length, request.headers['content-range']);
    this.completing = sentBytes === bytes.length;
    // The server keeps the bytes of a request that was cut off.
    const reply = await network.answer({ ...request, body: bytes.subarray(0, sentBytes) });
    await tick();
    if (this.completing) return reply;

    while (!isAndroid && !this.cancelled && network.type === 'none') await tick();
    // OkHttp retries a request whose pooled connection was reset. iOS retries after any connection failure.
    const retriesRequest = network.isResetPending || !isAndroid;
    network.isResetPending = false;
    if (!retriesRequest || this.cancelled) throw new Error('Unable to upload the file');
    return this.transfer(uri, request);
  }

  private async sendBytes(totalBytes: number, range: string) {
    const record = { range, sentBytes: 0 };
    transfers.started.push(record);
    while (record.sentBytes < totalBytes) {
      await tick();
      if (this.cancelled || network.type === 'none' || network.isResetPending) break;
      if (network.silent) continue;
      record.sentBytes = Math.min(
        totalBytes,
        record.sentBytes + Math.ceil((network.bytesPerSecond * TICK_MS) / 1000),
      );
      if (scheduler.suspended || !heard.tasks.has(this)) continue;
      for (const listener of this.listeners) listener({ bytesSent: record.sentBytes, totalBytes });
    }
    return record.sentBytes;
  }
}

const tick = () => new Promise((resolve) => (isAndroid ? afterNatively : afterInSystem)(TICK_MS, resolve));
