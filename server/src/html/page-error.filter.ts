import { Catch } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { ErrorFilter } from '../errors/error.filter.ts';
import type { Refusal } from '../errors/refusal.ts';
import { html } from './html.ts';
import { sendPage } from './page.ts';

// Which parameter broke which rule helps a programmer, but not somebody who followed a link.
const DAMAGED_LINK = 'This link is incomplete or damaged. Go back to where you found it and try again.';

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
        <p class="muted">${refusal.body.code === 'invalid_request' ? DAMAGED_LINK : refusal.message}</p>`,
    });
  }
}
