import type { LoggerService } from '@nestjs/common';

import type { Log } from './log.ts';

export function nestLogger(log: Log): LoggerService {
  return {
    // Nest announces every module and route as it starts.
    log: (message: unknown) => log.debug(message),
    warn: (message: unknown) => log.warn(message),
    error: (message: unknown) => log.error(message),
  };
}
