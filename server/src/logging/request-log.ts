import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line per request, and none of Fastify's lines that would spell out its address. */
export class RequestLog extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request began');
  }

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    reply.log.info(err ? { ...entry, err } : entry, 'Request');
  }

  override headersAlreadySent(_: Error, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'The reply had already been sent');
  }
}
