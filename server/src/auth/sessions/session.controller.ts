import { Body, Controller, HttpCode, HttpStatus, Post, Req } from '@nestjs/common';
import { ApiForbiddenResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { type Exchange, NOT_LINKED_MESSAGE, type Session } from '@shiftreel/core';
import { exchangeSchema, notLinkedSchema, sessionSchema } from '@shiftreel/core/wire';

import type { SignedInRequest } from '../auth.guard.ts';
import { CodeService } from '../codes/code.service.ts';
import { Network } from '../limits/network.decorator.ts';
import { Public } from '../public.decorator.ts';
import { SessionService } from './session.service.ts';

@Controller('auth')
export class SessionController {
  constructor(
    private readonly codes: CodeService,
    private readonly sessions: SessionService,
  ) {}

  @Public()
  @Post('messenger/exchange')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Exchange a one-time code for a session' })
  @ApiOkResponse({ standardSchema: sessionSchema })
  @ApiForbiddenResponse({ description: NOT_LINKED_MESSAGE, standardSchema: notLinkedSchema })
  async exchange(
    @Body({ schema: exchangeSchema }) exchange: Exchange,
    @Network() network: string,
  ): Promise<Session> {
    return this.sessions.beginForAccount(await this.codes.spend(exchange, network));
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'End this session' })
  signOut(@Req() { token }: SignedInRequest): Promise<void> {
    return this.sessions.end(token);
  }
}
