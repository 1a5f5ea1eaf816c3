import type { z } from 'zod';

/** A kind of job. Its payload is stored as JSON, so it holds ids and never a secret. */
export interface Task<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

export interface JobContext {
  /** Aborts when the server shuts down. */
  signal: AbortSignal;
}
