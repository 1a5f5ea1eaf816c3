import { Logger } from 'graphile-worker';

import type { Log } from '../logging/log.ts';

// graphile-worker reports every finished job as "info".
const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function queueLogger(log: Log): Logger {
  return new Logger(({ taskIdentifier }) => (level, message) => {
    log[LEVELS[level]]({ task: taskIdentifier }, message);
  });
}
