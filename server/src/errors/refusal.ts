import { HttpException, type HttpStatus } from '@nestjs/common';
import type { ErrorBody } from '@shiftreel/core';

interface RefusalExtras {
  headers?: Record<string, string | number>;
  /** More fields for the reply's body. */
  details?: Record<string, string>;
}

/** A request that is turned down on purpose. Its message is fit to show a person. */
export class Refusal extends HttpException {
  readonly body: ErrorBody;
  readonly headers: Record<string, string | number>;

  constructor(
    status: HttpStatus,
    code: string,
    message: string,
    { headers = {}, details }: RefusalExtras = {},
  ) {
    super(message, status);
    this.body = { code, message, ...details };
    this.headers = headers;
  }
}
