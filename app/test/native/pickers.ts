import { randomUUID } from 'node:crypto';

import { afterNatively } from './clock';
import { CACHE, copyOf, disk, type StoredFile, TEMPORARY, writeFile } from './disk';
import { isAndroid } from './lifecycle';
import { phoneState } from './state';

/** A name that breaks Android's compressor, at the address that Android's file manager gives it. */
export const USERS_VIDEO = `content://com.android.externalstorage.documents/document/${encodeURIComponent('primary:Movies/take #2? 100%.mp4')}`;

export const library = phoneState(() => ({
  /** What the user will choose. Null backs out. */
  choice: null as StoredFile | null,
  onlyInICloud: false,
  accessGranted: true,
  /** The gallery closes at once, and answers only when it has its copy. */
  copyMs: 0,
}));

const CANCELLED = { canceled: true, assets: null };
const picked = (uri: string) => ({ canceled: false, assets: [{ uri }] });

export const ExponentImagePicker = {
  requestMediaLibraryPermissionsAsync: async () => ({ granted: library.accessGranted }),

  async launchImageLibraryAsync({ shouldDownloadFromNetwork = false }) {
    if (!library.choice) return CANCELLED;
    if (library.copyMs) await new Promise((resolve) => afterNatively(library.copyMs, resolve));
    if (library.onlyInICloud && !shouldDownloadFromNetwork) throw new Error('PHPhotosErrorDomain error 3164');
    if (!library.choice.media) {
      throw new Error(
        isAndroid ? 'Failed to extract metadata from video file' : 'Failed to read the video size',
      );
    }
    return picked(writeFile(`${CACHE}ImagePicker/${randomUUID()}.mp4`, copyOf(library.choice)));
  },
};

export const ExpoDocumentPicker = {
  async getDocumentAsync() {
    if (!library.choice) return CANCELLED;
    if (!isAndroid) return picked(writeFile(`${TEMPORARY}Inbox/take%20%232.mp4`, copyOf(library.choice)));
    disk.files.set(USERS_VIDEO, library.choice);
    return picked(USERS_VIDEO);
  },
};

export const dateDialog = phoneState(() => ({
  maximumDate: 0,
  choose: null as ((date: Date) => void) | null,
}));

export const datePickerModules = {
  RNCDatePicker: {
    open: ({ maximumDate }) =>
      new Promise((resolve) => {
        const choose = (date: Date) => resolve({ action: 'dateSetAction', timestamp: date.getTime() });
        Object.assign(dateDialog, { maximumDate, choose });
      }),
  },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
