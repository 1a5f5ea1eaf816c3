import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query, Res, UseFilters } from '@nestjs/common';
import { ApiConsumes, ApiExcludeEndpoint, ApiOperation, ApiProduces } from '@nestjs/swagger';
import type { StartSignIn } from '@shiftreel/core';
import { startSignInSchema } from '@shiftreel/core/wire';
import type { FastifyReply } from 'fastify';

import { PageErrorFilter } from '../../html/page-error.filter.ts';
import { sendPage } from '../../html/page.ts';
import { Settings } from '../../settings/settings.ts';
import { Network } from '../limits/network.decorator.ts';
import type { AccountStep } from '../pages/account.page.ts';
import { answerForm } from '../pages/answer-form.ts';
import { openAppPage } from '../pages/open-app.page.ts';
import {
  accountStepSchema,
  type CodeLink,
  codeLinkSchema,
  codeStepSchema,
  type TypedCode,
  typedCodeSchema,
} from '../pages/page-schemas.ts';
import { SignInPages } from '../pages/sign-in-pages.ts';
import { Public } from '../public.decorator.ts';
import { appUrl, pagePath, SIGN_IN_ROUTE } from '../sign-in-addresses.ts';
import { CodeSender } from './code-sender.ts';
import { CodeService } from './code.service.ts';
import { readCode } from './code.ts';

const FORM = 'application/x-www-form-urlencoded';

/** Proving an account by a code sent to it. */
@Public()
@Controller(SIGN_IN_ROUTE)
@UseFilters(PageErrorFilter)
export class CodeController {
  constructor(
    private readonly sender: CodeSender,
    private readonly codes: CodeService,
    private readonly pages: SignInPages,
    private readonly settings: Settings,
  ) {}

  @Get()
  @ApiOperation({ summary: 'The page on which a person confirms who they are' })
  @ApiProduces('text/html')
  askForAccount(@Query({ schema: accountStepSchema }) step: AccountStep, @Res() reply: FastifyReply): void {
    sendPage(reply, this.pages.account(step));
  }

  @Post('start')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Send a one-time code by mail or SMS' })
  @ApiConsumes('application/json', FORM)
  async start(
    @Body({ schema: startSignInSchema }) start: StartSignIn,
    @Network() network: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    if (!reply.request.headers['content-type']?.startsWith(FORM)) {
      await this.sender.request(start, network);
      reply.send({ message: 'If this account can be reached, a code is on its way' });
      return;
    }
    await answerForm(
      reply,
      async () => pagePath('/code', { ...start, account: await this.sender.request(start, network) }),
      (error) => this.pages.account({ ...start, error }),
    );
  }

  @Get('code')
  @ApiExcludeEndpoint()
  askForCode(@Query({ schema: codeStepSchema }) step: StartSignIn, @Res() reply: FastifyReply): void {
    sendPage(reply, this.pages.code(step));
  }

  @Post('code')
  @ApiExcludeEndpoint()
  async checkCode(
    @Body({ schema: typedCodeSchema }) step: TypedCode,
    @Network() network: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const code = readCode(step.code) ?? step.code;
    await answerForm(
      reply,
      async () => {
        await this.codes.check(code, step.challenge, network);
        return appUrl(this.settings.publicUrl, step.client, { code });
      },
      (error) => this.pages.code({ ...step, error }),
    );
  }

  /** The link in the mail. It only passes the code on, because mail scanners open links too. */
  @Get('open')
  @ApiExcludeEndpoint()
  openApp(@Query({ schema: codeLinkSchema }) { client, code }: CodeLink, @Res() reply: FastifyReply): void {
    const url = appUrl(this.settings.publicUrl, client, { code });
    if (client === 'browser') reply.redirect(url, HttpStatus.SEE_OTHER);
    else sendPage(reply.header('refresh', `0; url=${url}`), openAppPage(code, url));
  }
}
