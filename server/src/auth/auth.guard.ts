import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../errors/refusal.ts';
import type { User } from '../users/user.entity.ts';
import { IS_PUBLIC } from './public.decorator.ts';
import { SessionService } from './sessions/session.service.ts';

export interface SignedInRequest extends FastifyRequest {
  user: User;
  token: string;
}

/** Closes every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<true | undefined>(IS_PUBLIC, targets)) return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await this.sessions.findUser(token));
    if (!user) {
      throw new Refusal(HttpStatus.UNAUTHORIZED, 'signed_out', 'Sign in to continue', {
        headers: { 'www-authenticate': 'Bearer' },
      });
    }
    request.user = user;
    request.token = token;
    return true;
  }
}
