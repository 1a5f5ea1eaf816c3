import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from '../Storage';

export const asyncStorage: Omit<Storage, 'onOutsideChange'> = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  async entries(keyPrefix) {
    const keys = await AsyncStorage.getAllKeys();
    const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
    return pairs.filter((pair): pair is [string, string] => pair[1] !== null);
  },
};
