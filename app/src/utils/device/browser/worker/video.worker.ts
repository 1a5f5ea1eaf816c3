import { compress, type CompressNews } from './compress';
import { drawThumbnail } from './drawThumbnail';
import { overwrite } from './overwrite';
import { probe } from './probe';

// This folder is a bundle of its own. The page must import only types from it, or it would load the codecs too.
const TASKS = { probe, drawThumbnail, compress, overwrite };

export type VideoTasks = typeof TASKS;

export interface Request {
  name: keyof VideoTasks;
  input: unknown;
}

export type Reply<Name extends keyof VideoTasks> =
  | { type: 'news'; news: CompressNews }
  | { type: 'done'; result: Awaited<ReturnType<VideoTasks[Name]>> }
  | { type: 'failed'; error: unknown };

const reply = (message: Reply<keyof VideoTasks>): void => self.postMessage(message);

self.onmessage = async ({ data: { name, input } }: MessageEvent<Request>) => {
  try {
    const result = await TASKS[name](input as never, (news) => reply({ type: 'news', news }));
    reply({ type: 'done', result });
  } catch (error) {
    reply({ type: 'failed', error });
  }
};
