import { join } from 'node:path';

import { concurrently } from 'concurrently';

import { reservePort } from '../test/support/reservePort.ts';
import { readAddresses } from './launch/addresses.ts';
import { announceWhenReady } from './launch/announce.ts';
import { DEFAULT_DATABASE_URL, prepareDatabase } from './launch/database.ts';
import { startProxy } from './launch/proxy.ts';

// Without these, Expo reaches for the network before it starts.
const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function run(): Promise<boolean> {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const addresses = readAddresses(process.env, await reservePort());
  const { publicUrl, serverPort, metroPort, isShared } = addresses;
  await prepareDatabase(databaseUrl);
  await startProxy(addresses);

  // With exec, no shell stands in between to die first and leave its command running.
  const { commands, result } = concurrently(
    [
      {
        name: 'server',
        command: `exec nodemon --no-update-notifier --exec "node ${process.execArgv.join(' ')}" server.ts`,
        env: { DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl, HOST: '127.0.0.1', PORT: serverPort },
      },
      {
        name: 'app',
        command: `exec expo start --port ${metroPort} --host ${isShared ? 'lan' : 'localhost'}`,
        cwd: join(import.meta.dirname, '../app'),
        env: { ...EXPO_OFFLINE, API_URL: publicUrl },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['cyan', 'magenta'] },
  );
  void announceWhenReady(commands, addresses);
  // Whichever of the two fails has printed why.
  return result.then(
    () => true,
    () => false,
  );
}

try {
  process.exit((await run()) ? 0 : 1);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
