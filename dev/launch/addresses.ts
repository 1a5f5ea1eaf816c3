export interface Addresses {
  /** The one address to open. */
  publicUrl: string;
  port: number;
  /** Whether other machines may connect. The test logins need no password, so by default they may not. */
  isShared: boolean;
  metroPort: number;
  serverPort: number;
}

const DEFAULT_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;

export function readAddresses(env: NodeJS.ProcessEnv, serverPort: number): Addresses {
  const url = URL.parse(env.PUBLIC_URL || env.API_URL || `http://localhost:${env.PORT || DEFAULT_PORT}`);
  if (!url?.protocol.startsWith('http')) {
    throw new Error('PUBLIC_URL must be an address like http://192.168.1.20:3000, and PORT a number.');
  }
  const port = Number(env.PORT || url.port || DEFAULT_PORT);
  // An HTTPS address belongs to a tunnel in front of this machine, with a port of its own.
  if (url.protocol === 'http:') url.port ||= String(port);
  return {
    publicUrl: url.origin,
    port,
    isShared: !['localhost', '127.0.0.1'].includes(url.hostname),
    metroPort: Number(env.METRO_PORT || DEFAULT_METRO_PORT),
    serverPort,
  };
}
