import { DeviceEventEmitter } from 'react-native';

import { afterNatively } from './clock';
import { phoneState } from './state';

const ROUND_TRIP_MS = 200;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: Buffer | string | null;
}

export const network = phoneState(() => ({
  type: 'wifi' as 'wifi' | 'cellular' | 'none',
  bytesPerSecond: 2 * 1024 * 1024,
  /** The link is up, but nothing gets through. */
  silent: false,
  /** Resets the running upload's TCP connection once, without a NetInfo event. */
  isResetPending: false,
  answer: async (request: HttpRequest): Promise<{ status: number; headers: object; body: string }> => {
    throw new Error(`No server answers ${request.url}`);
  },
}));

const netInfoState = () => ({ type: network.type, isConnected: network.type !== 'none', details: {} });

export function switchNetwork(type: typeof network.type) {
  network.type = type;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', netInfoState());
}

export const RNCNetInfo = {
  getCurrentState: async () => netInfoState(),
  configure() {},
  addListener() {},
  removeListeners() {},
};

/** As much of React Native's XMLHttpRequest as axios uses. Its timeout runs natively. */
export class XMLHttpRequest {
  onloadend = null;
  private request: HttpRequest;

  open(method: string, url: string) {
    this.request = { method, url, headers: {}, body: null };
  }

  setRequestHeader(name: string, value: string) {
    this.request.headers[name.toLowerCase()] = value;
  }

  send(body: string | null) {
    if (network.silent) return afterNatively(this.timeout, () => this.ontimeout());
    afterNatively(ROUND_TRIP_MS, async () => {
      if (network.type === 'none') return this.onerror({});
      const reply = await network.answer({ ...this.request, body });
      Object.assign(this, { status: reply.status, responseText: reply.body, headers: reply.headers });
      this.onloadend?.();
    });
  }

  abort() {
    this.onloadend = null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.headers)
      .map((header) => header.join(': '))
      .join('\r\n');
  }
}
