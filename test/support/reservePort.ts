import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

const LOOPBACK = '127.0.0.1';
/** 10080 is the highest port that the Fetch standard blocks: `fetch` and Chromium refuse to connect to it. */
const MIN_PORT = 10_081;
/** Linux assigns ports from 32768 upwards to outgoing connections. */
const MAX_PORT = 32_767;

/** Returns an unused TCP port that no other call, in any process, returns while this process runs. */
export async function reservePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT + 1);
  return (await tryReservePort(port)) ? port : reservePort();
}

/** The UDP port of the same number is the cross-process lock: it leaves the TCP port free for the caller. */
export async function tryReservePort(port: number): Promise<boolean> {
  const lock = createSocket('udp4').unref();
  try {
    await once(lock.bind(port, LOOPBACK), 'listening');
    const listener = createServer().listen(port, LOOPBACK);
    await once(listener, 'listening');
    await once(listener.close(), 'close');
    return true;
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
}
