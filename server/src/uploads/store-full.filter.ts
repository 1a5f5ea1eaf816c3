import { type ArgumentsHost, Catch } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { ErrorFilter } from '../errors/error.filter.ts';
import { StoreFullError } from './stores/video-store.ts';
import { storeFull } from './upload-refusals.ts';

@Catch(StoreFullError)
export class StoreFullFilter extends ErrorFilter {
  override catch(err: StoreFullError, host: ArgumentsHost): void {
    host.switchToHttp().getRequest<FastifyRequest>().log.error({ err }, err.message);
    super.catch(storeFull(), host);
  }
}
