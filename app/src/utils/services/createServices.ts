import type { Backend } from '../api/Backend';
import { Auth } from '../auth/Auth';
import { SessionStore } from '../auth/SessionStore';
import type { Device } from '../device/Device';
import type { Watchable } from '../device/Watchable';
import { prefixOf } from '../storage/prefixOf';
import { RecordStore } from '../storage/RecordStore';
import { Saver } from '../storage/Saver';
import { sweepFiles } from '../videos/sweepFiles';
import { VideoIntake } from '../videos/VideoIntake';
import type { Workspace } from './Workspace';
import { type OpeningFailure, WorkspaceHost } from './WorkspaceHost';

export interface Services {
  device: Device;
  saver: Saver;
  auth: Auth;
  intake: VideoIntake;
  /** Null while signed out, and undefined while that is not known yet. */
  workspace: Watchable<Workspace | null | undefined>;
  openingFailure: Watchable<OpeningFailure | null>;
}

/** Starts the app without its screens, since the system also launches it in the background to finish work. */
export function createServices(device: Device, backend: Backend): Services {
  const saver = new Saver(device.storage);
  const sessions = new SessionStore(device);
  const auth = new Auth(device, backend.auth, sessions);
  const intake = new VideoIntake(device, new RecordStore(saver, prefixOf('held')), sessions.current);
  const host = new WorkspaceHost(device, saver, (token) =>
    backend.signedInAs({ token, onRejected: () => void auth.dropRejected(token) }),
  );

  const tidyUp = async (): Promise<void> => {
    // The sweep goes by what is stored, so it waits for a time when everything is.
    if (await saver.flush()) await sweepFiles(device);
  };

  const started = Promise.all([sessions.loaded, intake.load()]).then(() => {
    intake.start();
    host.follow(sessions.current);
    device.onScreen.subscribe(() => void tidyUp());
    void tidyUp();
  });
  device.background.onWake(() => started.then(() => host.finishWork()));

  return { device, saver, auth, intake, workspace: host.current, openingFailure: host.failure };
}
