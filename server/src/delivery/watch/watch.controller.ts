import { Controller, Get, Header, HttpCode, HttpStatus, Param, Post, Res, UseFilters } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';

import { Public } from '../../auth/public.decorator.ts';
import { PageErrorFilter } from '../../html/page-error.filter.ts';
import { sendPage } from '../../html/page.ts';
import { BriefingService } from '../briefing/briefing.service.ts';
import { Outbox, RENEWAL_GAP_MS } from '../outbox.ts';
import {
  ALREADY_RENEWED_PAGE,
  expiredPage,
  FORMER_MANAGER_PAGE,
  RENEWED_PAGE,
} from './pages/expiry-pages.ts';
import { PLAYER_SCRIPT } from './pages/player-script.ts';
import { watchPage } from './pages/watch-page.ts';
import { WatchLinkService } from './watch-link.service.ts';

@Public()
@Controller('watch')
@UseFilters(PageErrorFilter)
@ApiExcludeController()
export class WatchController {
  constructor(
    private readonly links: WatchLinkService,
    private readonly briefings: BriefingService,
    private readonly outbox: Outbox,
  ) {}

  @Get('player.js')
  @Header('content-type', 'text/javascript; charset=utf-8')
  script(): string {
    return PLAYER_SCRIPT;
  }

  @Get(':token')
  async show(@Param('token') token: string, @Res() reply: FastifyReply): Promise<void> {
    const { delivery, hasExpired } = await this.links.find(token);
    if (hasExpired) {
      sendPage(
        reply.status(HttpStatus.GONE),
        delivery.isToCurrentManager ? expiredPage(token) : FORMER_MANAGER_PAGE,
      );
    } else {
      sendPage(reply, watchPage(await this.briefings.ofDelivery(delivery), token));
    }
  }

  /** The fresh link goes to the recipient's mailbox, so whoever else holds the old one gains nothing. */
  @Post(':token')
  @HttpCode(HttpStatus.OK)
  async renew(@Param('token') token: string, @Res() reply: FastifyReply): Promise<void> {
    const { delivery, hasExpired } = await this.links.find(token);
    if (!hasExpired) {
      reply.redirect(`/watch/${token}`, HttpStatus.SEE_OTHER);
    } else if (!delivery.isToCurrentManager) {
      sendPage(reply.status(HttpStatus.FORBIDDEN), FORMER_MANAGER_PAGE);
    } else if (await this.outbox.renew(delivery)) {
      sendPage(reply, RENEWED_PAGE);
    } else {
      reply.status(HttpStatus.TOO_MANY_REQUESTS).header('retry-after', RENEWAL_GAP_MS / 1000);
      sendPage(reply, ALREADY_RENEWED_PAGE);
    }
  }
}
