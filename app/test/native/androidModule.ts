import { AppState } from 'react-native';

import type { AndroidModule, Notice } from '../../modules/shiftreel-native';
import { afterNatively } from './clock';
import { readFile } from './disk';
import { phoneState, processState } from './state';

export const android = phoneState(() => ({ wallpaper: null as string | null, refusesService: false }));

export const service = processState(() => ({
  /** Null while the service is stopped. */
  notice: null as Notice | null,
  history: [] as Notice[],
  starts: 0,
  openTasks: 0,
  tasks: new Map(),
}));

async function runTask(name: string, link: string | null) {
  service.openTasks += 1;
  await service.tasks.get(name)()({ link });
  service.openTasks -= 1;
}

export const tapCancel = () => runTask('ShiftreelCancel', service.notice.link);

/** The app's own Kotlin module. */
export const Shiftreel: AndroidModule = {
  async showWork(notice) {
    if (!service.notice) {
      if (android.refusesService || AppState.currentState !== 'active') {
        throw new Error('Not allowed to start service: app is in background');
      }
      service.starts += 1;
      afterNatively(0, () => runTask('ShiftreelWork', null));
    }
    service.notice = notice;
    service.history.push(notice);
  },
  stopWork: async () => void (service.notice = null),
  delay: (ms) => new Promise((resolve) => afterNatively(ms, resolve)),
  probeAudio: async (uri) => readFile(uri).media.sound,
  wallpaperColour: () => android.wallpaper,
};
