import type { LogFn } from 'pino';

/** Takes pino's arguments: `log.warn({ err, uploadId }, 'What happened')`. */
export abstract class Log {
  abstract readonly debug: LogFn;
  abstract readonly info: LogFn;
  abstract readonly warn: LogFn;
  abstract readonly error: LogFn;
}
