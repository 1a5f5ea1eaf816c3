import { isTruncated } from '@shiftreel/core';
import type { Device } from '../device/Device';
import { DeviceError } from '../device/DeviceError';
import type { FileName, Files } from '../device/Files';
import type { OfferedVideo } from '../device/VideoPicker';
import type { HeldVideo } from './HeldVideo';
import { filesOf } from './KeptVideo';
import { withOpenFile } from './withOpenFile';

/** Copies a video into the app's storage, and reports what it learns as it goes, so nobody waits for the copy. */
export async function keepVideo(
  { encoder, files }: Device,
  offered: OfferedVideo,
  id: string,
  onLearned: (learned: Partial<HeldVideo>) => Promise<void>,
): Promise<void> {
  const { source, thumbnail } = filesOf(id);
  const { stored } = await offered.copyTo(source);

  const read = async (): Promise<void> => {
    await onLearned({ video: { ...(await encoder.probe(source)), id } });
    // A picture that this device cannot decode has no thumbnail, and may still be sent as it is.
    const [drawing] = await Promise.allSettled([encoder.thumbnail(source, thumbnail)]);
    await onLearned({ hasThumbnail: drawing.status === 'fulfilled' });
  };
  const [reading, copying] = await Promise.allSettled([read(), stored]);
  if (copying.status === 'rejected') throw copying.reason;

  // "Empty" and "cut short" tell the user more than a probe's "not a video".
  await requireWhole(files, source);
  if (reading.status === 'rejected') throw reading.reason;
  await onLearned({ isStored: true });
}

async function requireWhole(files: Files, name: FileName): Promise<void> {
  if (!(await files.size(name))) throw new DeviceError('empty');
  if (await withOpenFile(files, name, isTruncated)) throw new DeviceError('truncated');
}
