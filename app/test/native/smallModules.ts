import { createHash, randomUUID } from 'node:crypto';

import { isAndroid } from './lifecycle';
import { phoneState, processState } from './state';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = phoneState(() => ({ locked: false, items: new Map() }));
export const screenLocks = processState(() => ({ tags: new Set<string>() }));
export const wakeTasks = phoneState(() => ({ registered: new Map(), finished: 0 }));

// expo-task-manager subscribes once, when it is imported.
let runTask: (event: object) => void;

export function runWakeTasks() {
  for (const taskName of wakeTasks.registered.keys()) runTask({ executionInfo: { taskName } });
}

export const smallModules = {
  ExponentConstants: { manifest: { scheme: 'shiftreel', extra: { apiUrl: 'https://reports.example.com/' } } },
  ExpoCrypto: {
    randomUUID,
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  },
  ExpoKeepAwake: {
    activate: async (tag) => void screenLocks.tags.add(tag),
    deactivate: async (tag) => void screenLocks.tags.delete(tag),
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getValueWithKeyAsync(key) {
      const item = keychain.items.get(key);
      if (
        item &&
        !isAndroid &&
        keychain.locked &&
        item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      ) {
        throw new Error('User interaction is not allowed.');
      }
      return item?.value ?? null;
    },
    setValueWithKeyAsync: async (value, key, options) => void keychain.items.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => void keychain.items.delete(key),
  },
  ExpoTaskManager: {
    __expo_module_name__: 'faked',
    addListener: (_name, listener) => void (runTask = listener),
    isTaskRegisteredAsync: async (name) => wakeTasks.registered.has(name),
    notifyTaskFinishedAsync: async () => void (wakeTasks.finished += 1),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => void wakeTasks.registered.set(name, options),
  },
};
