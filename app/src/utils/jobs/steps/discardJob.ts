import { apiFaultOf } from '../../api/ApiError';
import { filesOf } from '../../videos/KeptVideo';
import { removeFiles } from '../../videos/removeFiles';
import { keepTrying } from '../keepTrying';
import type { Task } from '../Task';
import type { UploadSession } from '../VideoJob';

/** Frees what a cancelled job holds, on the device at once and on the platform as soon as it can be reached. */
export async function discardJob(task: Task, session: UploadSession | null): Promise<void> {
  await removeFiles(task.device.files, Object.values(filesOf(task.key)));
  try {
    if (session) await keepTrying(task, () => task.uploads.cancel(session.url, task.signal));
  } catch (error) {
    // The upload is gone already, or was sent before the Cancel arrived.
    if (apiFaultOf(error) !== 'gone' && apiFaultOf(error) !== 'refused') throw error;
  }
  await task.outbox.jobs.remove(task.key);
}
