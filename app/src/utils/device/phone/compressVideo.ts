import { type Directory, File } from 'expo-file-system';
import { Video } from 'react-native-compressor';

import type { CompressOrder } from '../Encoder';
import { ownFile } from './folders';
import type { Delay } from './System';
import { throwAsFault } from './throwAsFault';
import { unlessAborted } from './unlessAborted';

const PROGRESS_INTERVAL_MS = 250;
const CANCEL_GRACE_MS = 5000;

interface CompressorRequest extends CompressOrder {
  stripAudio?: boolean;
}

/** `outputDirectory` is where the library writes on this OS. It leaves partial files there after a failure. */
export async function compressVideo(
  order: CompressorRequest,
  outputDirectory: Directory,
  delay: Delay,
): Promise<void> {
  const { result, cancel } = startEncoder(order);
  try {
    const output = new File(await unlessAborted(result, order.signal));
    // iOS answers with its input when it cannot read it.
    if (output.name === order.source) throw new Error('The encoder wrote no file');
    await output.move(ownFile(order.output), { overwrite: true });
  } finally {
    if (order.signal.aborted) {
      cancel();
      // Android's cancel is one flag that the next order would clear, and a late one never settles.
      await Promise.race([Promise.allSettled([result]), delay(CANCEL_GRACE_MS)]);
    }
    removePartialVideos(outputDirectory);
  }
}

export function removePartialVideos(outputDirectory: Directory): void {
  // The OS may have purged the directory.
  if (!outputDirectory.exists) return;
  for (const entry of outputDirectory.list()) if (entry.name.endsWith('.mp4')) entry.delete();
}

interface Run {
  result: Promise<string>;
  cancel: () => void;
}

function startEncoder({ source, encoding, stripAudio, signal, onProgress }: CompressorRequest): Run {
  let runId = '';
  let reportedAt = 0;
  const cancel = (): void => Video.cancelCompression(runId);

  function onFrame(fraction: number): void {
    // Android ignores a cancel that comes before its encoder has started.
    if (signal.aborted) cancel();
    else if (Math.abs(Date.now() - reportedAt) >= PROGRESS_INTERVAL_MS) {
      reportedAt = Date.now();
      onProgress(fraction);
    }
  }

  const result = Video.compress(
    ownFile(source).uri,
    {
      compressionMethod: 'manual',
      bitrate: Math.floor(encoding.videoBitrate),
      maxSize: Math.max(encoding.width, encoding.height),
      stripAudio,
      // Every frame: one percent of a long video can take long enough to look like a stall.
      progressDivider: 0,
      getCancellationId: (id) => (runId = id),
    },
    onFrame,
  ).catch(throwAsFault);
  return { result, cancel };
}
