import { DeviceError } from '../DeviceError';
import type { CompressNews } from './worker/compress';
import type { Reply, Request, VideoTasks } from './worker/video.worker';

interface RunOptions {
  signal?: AbortSignal;
  onNews?: (news: CompressNews) => void;
}

/**
 * Runs video work off the page's thread. The script, codecs and all, is fetched on first need. Each task has a
 * thread to itself, so that ending the thread is a cancel that also works on an encoder that hangs.
 */
export class VideoWorker {
  private spare: Worker | null = null;

  /** Starts a thread ahead of need, as while the user is still choosing a file. */
  warmUp(): void {
    this.spare ??= this.startThread();
  }

  run<Name extends keyof VideoTasks>(
    name: Name,
    input: Parameters<VideoTasks[Name]>[0],
    { signal, onNews }: RunOptions = {},
  ): Promise<Awaited<ReturnType<VideoTasks[Name]>>> {
    return new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const thread = this.spare ?? this.startThread();
      this.spare = null;

      const listening = new AbortController();
      const stop = (error: Error): void => {
        listening.abort();
        thread.terminate();
        reject(error);
      };
      const fail = (cause: unknown): void => stop(new Error(`The video worker could not ${name}`, { cause }));
      // A script that could not be fetched gives a plain event.
      const onError = (event: Event): void =>
        event instanceof ErrorEvent ? fail(event.message) : stop(new DeviceError('offline'));
      const receive = ({ data: reply }: MessageEvent<Reply<Name>>): void => {
        if (reply.type === 'news') onNews?.(reply.news);
        else if (reply.type === 'failed') fail(reply.error);
        else {
          listening.abort();
          this.keepAsSpare(thread);
          resolve(reply.result);
        }
      };
      signal?.addEventListener('abort', () => fail(signal.reason), listening);
      thread.addEventListener('error', onError, listening);
      thread.addEventListener('message', receive, listening);
      thread.postMessage({ name, input } satisfies Request);
    });
  }

  private startThread(): Worker {
    // Metro makes a bundle of its own for a worker that is started in exactly this way.
    const thread = new Worker(new URL('./worker/video.worker', window.location.href));
    thread.addEventListener('error', () => {
      if (this.spare === thread) this.spare = null;
    });
    return thread;
  }

  private keepAsSpare(thread: Worker): void {
    this.spare?.terminate();
    this.spare = thread;
  }
}
