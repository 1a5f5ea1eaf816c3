import {
  Controller,
  Cookies,
  Get,
  HttpStatus,
  Inject,
  NotFoundException,
  Query,
  Res,
  UseFilters,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { SignInRequest } from '@shiftreel/core';
import { signInRequestSchema } from '@shiftreel/core/wire';
import type { FastifyReply } from 'fastify';

import { Refusal } from '../../errors/refusal.ts';
import { PageErrorFilter } from '../../html/page-error.filter.ts';
import { sendPage } from '../../html/page.ts';
import { Settings } from '../../settings/settings.ts';
import { CodeService } from '../codes/code.service.ts';
import { SignInPages } from '../pages/sign-in-pages.ts';
import { Public } from '../public.decorator.ts';
import { appUrl, CANCELLED, SIGN_IN_ROUTE } from '../sign-in-addresses.ts';
import { Messenger } from './messenger.ts';
import { CONFIRMATION_COOKIE, PendingConfirmations } from './pending-confirmations.ts';

/** Proving an account by confirming in the messenger itself. */
@Public()
@Controller(SIGN_IN_ROUTE)
@UseFilters(PageErrorFilter)
@ApiExcludeController()
export class MessengerController {
  constructor(
    @Inject(Messenger) private readonly messenger: Messenger | null,
    private readonly confirmations: PendingConfirmations,
    private readonly codes: CodeService,
    private readonly pages: SignInPages,
    private readonly settings: Settings,
  ) {}

  @Get('confirm')
  leave(
    @Query({ schema: signInRequestSchema }) request: SignInRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.redirect(reply, request, (messenger) =>
      messenger.confirmationUrl(this.confirmations.begin(request, reply)),
    );
  }

  @Get('callback')
  comeBack(
    @Cookies(CONFIRMATION_COOKIE) cookie: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { searchParams } = new URL(reply.request.url, this.settings.publicUrl);
    const pending = this.confirmations.recall(cookie);
    if (pending?.state !== searchParams.get('state')) {
      throw new Refusal(
        HttpStatus.BAD_REQUEST,
        'confirmation_expired',
        'This confirmation has expired, or was begun in another browser. Go back to the app and sign in again.',
      );
    }
    return this.redirect(reply, pending, async (messenger) => {
      const account = await messenger.confirmedAccount(searchParams, pending);
      const outcome = account ? { code: await this.codes.issue(account, pending.challenge) } : CANCELLED;
      return appUrl(this.settings.publicUrl, pending.client, outcome);
    });
  }

  /** If the messenger lets the person down, they are back on the first page, where a code still works. */
  private async redirect(
    reply: FastifyReply,
    { client, challenge }: SignInRequest,
    destination: (messenger: Messenger) => Promise<string>,
  ): Promise<void> {
    if (!this.messenger) throw new NotFoundException();
    try {
      reply.redirect(await destination(this.messenger), HttpStatus.SEE_OTHER);
    } catch (err) {
      reply.log.warn({ err }, 'The messenger confirmed nobody');
      const notice = `${this.messenger.name} could not confirm your work account. Try again, or get a code instead.`;
      sendPage(reply.status(HttpStatus.BAD_GATEWAY), this.pages.account({ client, challenge, notice }));
    }
  }
}
