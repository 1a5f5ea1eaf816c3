import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import type { Refusal } from './refusal.ts';
import { toRefusal } from './to-refusal.ts';

/** Answers every error as `{code, message}`, and logs those that nobody intended. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = toRefusal(error);
    if (refusal !== error && refusal.getStatus() >= 500) reply.log.error({ err: error }, 'Request failed');
    this.send(reply.status(refusal.getStatus()).headers(refusal.headers), refusal);
  }

  protected send(reply: FastifyReply, refusal: Refusal): void {
    reply.type('application/json').send(refusal.body);
  }
}
