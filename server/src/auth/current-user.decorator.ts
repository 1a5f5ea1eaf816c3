import { createParamDecorator, type ExecutionContext } from '@nestjs/common';

import type { SignedInRequest } from './auth.guard.ts';

/** The signed-in `User`, as read for this request. */
export const CurrentUser = createParamDecorator(
  (_: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<SignedInRequest>().user,
);
