import { HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';

import { Refusal } from '../errors/refusal.ts';

const SHOWN_ISSUES = 3;

/** Checks every `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const message = this.formatIssueMessages(issues.slice(0, SHOWN_ISSUES)).join('; ');
        return new Refusal(HttpStatus.BAD_REQUEST, 'invalid_request', message);
      },
    });
  }
}
