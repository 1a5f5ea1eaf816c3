import type { Resolution } from '@shiftreel/core';

import type { FileName } from '../../device/Files';
import { removeLocation } from '../../mp4/removeLocation';
import { withOpenFile } from '../../videos/withOpenFile';
import { FILE_MISSING, JobError } from '../JobFailure';
import { record, type Task } from '../Task';
import { createYieldingFile } from './createYieldingFile';

export async function requireFile({ device }: Task, file: FileName, bytes: number): Promise<void> {
  if ((await device.files.size(file)) !== bytes) throw new JobError(FILE_MISSING);
}

/** The only way into the Compressed state, so nothing is uploaded with its GPS position still in it. */
export async function releaseForUpload(
  task: Task,
  file: FileName,
  { bytes, width, height }: Resolution & { bytes: number },
): Promise<void> {
  await requireFile(task, file, bytes);
  await withOpenFile(task.device.files, file, (openFile) =>
    removeLocation(createYieldingFile(openFile, task)),
  );
  await record(task, { type: 'compressed', output: { file, bytes, width, height } });
}
