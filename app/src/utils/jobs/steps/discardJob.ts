import { ApiError } from '../../api/ApiError';
import { filesOf } from '../../videos/KeptVideo';
import { removeFiles } from '../../videos/removeFiles';
import { keepTrying } from '../keepTrying';
import type { Task } from '../Task';
import type { UploadSession } from '../VideoJob';

/** Frees what a cancelled job holds, on the device at once and on the platform as soon as it can be reached. */
export async function discardJob(task: Task, session: UploadSession | null): Promise<void> {
  await removeFiles(task.device.files, Object.values(filesOf(task.key)));
  if (session)
    await keepTrying(task, () => task.uploads.cancel(session.url, task.signal).catch(acceptIfFinal));
  await task.outbox.jobs.remove(task.key);
}

/** The platform refuses when the video was sent before the Cancel arrived. A proxy's refusal settles nothing. */
function acceptIfFinal(error: unknown): void {
  if (!(error instanceof ApiError && error.isRefusal)) throw error;
  if (error.fault === 'refused' && !error.body) throw new ApiError('intercepted');
}
