import { Readable } from 'node:stream';

import {
  type ArgumentMetadata,
  HttpStatus,
  StandardSchemaValidationPipe,
  UnsupportedMediaTypeException,
} from '@nestjs/common';

import { Refusal } from '../errors/refusal.ts';

const SHOWN_ISSUES = 3;

/** Many clients write a field that has no value as `null` in JSON, and as `name=` in an address. */
function withoutUnsetFields(fields: unknown, { type }: ArgumentMetadata): unknown {
  if (typeof fields !== 'object' || fields === null || Array.isArray(fields)) return fields;
  const unset = type === 'query' ? '' : null;
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== unset));
}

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

  override transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    if (!metadata.schema) return super.transform(value, metadata);
    // The body was labelled as bytes, or as plain text, which fetch does unless told otherwise.
    if (metadata.type === 'body' && (typeof value === 'string' || value instanceof Readable)) {
      throw new UnsupportedMediaTypeException();
    }
    return super.transform(withoutUnsetFields(value, metadata) as Value, metadata);
  }
}
