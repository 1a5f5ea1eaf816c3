import { HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { Refusal } from '../../errors/refusal.ts';
import { type Page, sendPage } from '../../html/page.ts';

/** Sends the browser on to the address that `submit` gives, or shows the form again with its refusal. */
export async function answerForm(
  reply: FastifyReply,
  submit: () => Promise<string>,
  formWith: (error: string) => Page,
): Promise<void> {
  try {
    reply.redirect(await submit(), HttpStatus.SEE_OTHER);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    sendPage(reply.status(error.getStatus()).headers(error.headers), formWith(error.message));
  }
}
