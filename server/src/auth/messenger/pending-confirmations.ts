import { parse, stringify } from 'node:querystring';

import { Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { SignInRequest } from '@shiftreel/core';
import { signInRequestSchema } from '@shiftreel/core/wire';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { randomToken } from '../../secrets/secrets.ts';
import { Settings } from '../../settings/settings.ts';
import { SIGN_IN_ROUTE } from '../sign-in-addresses.ts';
import type { Confirmation } from './messenger.ts';

export const CONFIRMATION_COOKIE = 'shiftreel_confirmation';
const COOKIE_SECONDS = 30 * 60;

const cookieSchema = signInRequestSchema.extend({ state: z.string(), verifier: z.string() });

type PendingConfirmation = SignInRequest & Confirmation;

/** Remembers a visit to the messenger in a cookie, so that only the browser that began it can finish it. */
@Injectable()
export class PendingConfirmations {
  private readonly callbackUrl: string;

  constructor(
    private readonly http: HttpAdapterHost,
    { publicUrl }: Settings,
  ) {
    this.callbackUrl = `${publicUrl}${SIGN_IN_ROUTE}/callback`;
  }

  begin(request: SignInRequest, reply: FastifyReply): PendingConfirmation {
    const remembered = { ...request, state: randomToken(), verifier: randomToken() };
    this.http.httpAdapter.setCookie(reply, CONFIRMATION_COOKIE, stringify(remembered), {
      path: SIGN_IN_ROUTE,
      maxAge: COOKIE_SECONDS,
      httpOnly: true,
      sameSite: 'lax',
      secure: this.callbackUrl.startsWith('https:'),
    });
    return { ...remembered, callbackUrl: this.callbackUrl };
  }

  recall(cookie = ''): PendingConfirmation | null {
    const { data } = cookieSchema.safeParse(parse(cookie));
    return data ? { ...data, callbackUrl: this.callbackUrl } : null;
  }
}
