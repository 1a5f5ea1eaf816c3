import { asyncStorage } from '../shared/asyncStorage';
import type { Storage } from '../Storage';

/** In a browser AsyncStorage is `localStorage`, which all tabs share. */
export const storage: Storage = {
  ...asyncStorage,
  onOutsideChange(listener) {
    const report = ({ key, newValue }: StorageEvent): void => {
      if (key !== null) listener(key, newValue);
    };
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
  },
};
