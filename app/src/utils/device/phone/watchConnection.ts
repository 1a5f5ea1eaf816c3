import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connection } from '../Device';
import type { Watchable } from '../Watchable';

export function watchConnection(): Watchable<Connection> {
  // Until the first report, a link that lets calls through but holds Wi-Fi-only uploads back.
  const connection = createStore<Connection>(() => 'mobile');
  // Only the link matters here, and by default the reachability check would poll Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => connection.setState(connectionOf(state)));
  return connection;
}

function connectionOf({ isConnected, type }: NetInfoState): Connection {
  if (isConnected === false) return 'none';
  return type === NetInfoStateType.cellular ? 'mobile' : 'wifi';
}
