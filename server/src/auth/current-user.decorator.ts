import { createParamDecorator } from '@nestjs/common';

import type { SignedInRequest } from './auth.guard.ts';

/** The signed-in `User`, as read for this request. */
export const CurrentUser = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<SignedInRequest>().user,
);
