import { formatDay } from '@shiftreel/core';

import { html } from '../../html/html.ts';
import { mailButton, mailNote, renderMail } from '../../mail/mail-layout.ts';
import type { Mail } from '../../mail/mail-sender.ts';
import type { Submission } from '../../submissions/submission.entity.ts';
import { LINK_TERMS } from '../watch/link-lifetime.ts';

const SMALL_PRINT = `${LINK_TERMS} If you did not ask for it, you can ignore this mail.`;

export function freshLinkMail({ user, day }: Submission, url: string): Omit<Mail, 'to'> {
  const lead = `This opens what ${user.name} sent for ${formatDay(day, 'full')}`;
  return {
    subject: `Your fresh link: ${user.name}, ${formatDay(day, 'short')}`,
    text: [`${lead}:\n${url}`, SMALL_PRINT, 'Shiftreel'].join('\n\n'),
    html: renderMail({
      title: 'Your fresh link',
      body: html`<p style="margin: 0 0 20px">${lead}.</p>
        ${mailButton('Open the day', url)} ${mailNote(SMALL_PRINT)}`,
    }),
  };
}
