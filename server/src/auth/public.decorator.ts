import { Reflector } from '@nestjs/core';

/** Opens a route, or a whole controller, to callers who are not signed in. */
export const Public = Reflector.createDecorator<undefined, true>({ transform: () => true });
