import { Catch } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { ErrorFilter } from '../errors/error.filter.ts';
import type { Refusal } from '../errors/refusal.ts';
import { html } from './html.ts';
import { sendPage } from './page.ts';

/** For routes that people open: a browser gets the error as a page, any other caller as JSON. */
@Catch()
export class PageErrorFilter extends ErrorFilter {
  protected override send(reply: FastifyReply, refusal: Refusal): void {
    if (!reply.request.headers.accept?.includes('text/html')) {
      super.send(reply, refusal);
      return;
    }
    const title = 'That did not work';
    sendPage(reply, {
      title,
      body: html`<h1>${title}</h1>
        <p class="muted">${refusal.message}</p>`,
    });
  }
}
