import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino, stdSerializers } from 'pino';

const serializers = {
  // An error's other fields can hold a query's parameters or a request's credentials.
  err: (error: unknown) => {
    if (!(error instanceof Error)) return { message: String(error) };
    const { type, message, stack } = stdSerializers.err(error);
    return { type, message, stack, code: 'code' in error ? error.code : undefined };
  },
  // The route's pattern, because the address itself can hold a sign-in code or a watch token.
  req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, ip }),
} satisfies Record<string, (value: never) => object>;

/** Writes one line of JSON per entry, by default to standard output. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination,
  );
}
