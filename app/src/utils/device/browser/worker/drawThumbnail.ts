import { BlobSource, CanvasSink } from 'mediabunny';

import { withRecording } from '../../shared/withRecording';

const MAX_WIDTH = 720;
/** A recording's very first frames are often black. */
const MOMENT_SEC = 0.3;

export function drawThumbnail(file: Blob): Promise<Blob> {
  return withRecording(new BlobSource(file), async ({ picture }) => {
    const frames = new CanvasSink(picture, { width: Math.min(MAX_WIDTH, await picture.getDisplayWidth()) });
    const frame = await frames.getCanvas(Math.max(0, await picture.getFirstTimestamp()) + MOMENT_SEC);
    if (!(frame?.canvas instanceof OffscreenCanvas)) throw new Error('The video has no frame to show');
    return frame.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  });
}
