import { withScope } from '../../async/withScope';
import { DeviceError } from '../DeviceError';
import type { Encoder } from '../Encoder';
import type { BrowserFiles } from './BrowserFiles';
import type { VideoWorker } from './VideoWorker';
import type { CompressNews } from './worker/compress';

export function createEncoder(files: BrowserFiles, worker: VideoWorker): Encoder {
  return {
    outputCopies: 1,
    needsScreen: false,

    async probe(name) {
      const facts = await worker.run('probe', await files.content(name));
      if (!facts) throw new DeviceError('notVideo');
      return facts;
    },

    async thumbnail(video, image) {
      const jpeg = await worker.run('drawThumbnail', await files.content(video));
      await files.create(image, (writer) => writer.write(jpeg));
    },

    // The page writes the output, not the worker: a thread that is ended lets go of its files only some time later.
    compress: ({ source, output, encoding, signal, onProgress }) =>
      files.create(output, (writer) =>
        withScope(signal, async (scope) => {
          const file = await files.content(source);
          await new Promise((resolve, reject) => {
            const onNews = (news: CompressNews): void => {
              if (news.type === 'progress') onProgress(news.fraction);
              else writer.write(news).catch(reject);
            };
            worker
              .run('compress', { file, encoding }, { signal: scope.signal, onNews })
              .then(resolve, reject);
          });
        }),
      ),
  };
}
