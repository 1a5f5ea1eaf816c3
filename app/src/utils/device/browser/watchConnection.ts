import { createStore } from 'zustand/vanilla';

import type { Connection } from '../Device';
import type { Watchable } from '../Watchable';

const current = (): Connection => (navigator.onLine ? 'wifi' : 'none');

/** Not NetInfo, which in Chromium ignores these two events and can miss the network's return. */
export function watchConnection(): Watchable<Connection> {
  const connection = createStore(current);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => connection.setState(current));
  return connection;
}
