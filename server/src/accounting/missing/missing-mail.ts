import { type DayRange, formatDay } from '@shiftreel/core';

import { type Html, html } from '../../html/html.ts';
import { LIGHT } from '../../html/palette.ts';
import { mailNote, renderMail } from '../../mail/mail-layout.ts';
import type { Mail } from '../../mail/mail-sender.ts';
import type { User } from '../../users/user.entity.ts';
import { type Gap, groupGaps } from './gaps.ts';

type PersonGaps = [User, Gap[]];

const TITLE = 'Missing from your team';
const SMALL_PRINT = 'They can still send a past day with "Other date" in the app.';
const MUTED = `color: ${LIGHT.muted}`;

export function missingMail(gaps: readonly Gap[], { from, to }: DayRange): Omit<Mail, 'to'> {
  const people = [...groupGaps(gaps, ({ user }) => [user])];
  const period = (style: 'short' | 'full'): string =>
    [...new Set([from, to])].map((day) => formatDay(day, style)).join(' to ');
  return {
    subject: `${TITLE}: ${period('short')}`,
    text: [`${TITLE}\n${period('full')}`, ...people.map(personText), SMALL_PRINT, 'Shiftreel'].join('\n\n'),
    html: renderMail({
      title: TITLE,
      body: html`<p class="muted" style="margin: 0; ${MUTED}">${period('full')}</p>
        ${people.map(personBlock)} ${mailNote(SMALL_PRINT)}`,
    }),
  };
}

function personText([{ name, email }, gaps]: PersonGaps): string {
  const lines = gaps.map(({ day, missing }) => `- ${formatDay(day, 'short')}: ${missing}`);
  return [`${name} (${email})`, ...lines].join('\n');
}

function personBlock([{ name, email }, gaps]: PersonGaps): Html {
  return html`<div
    class="divided"
    style="margin-top: 16px; padding-top: 16px; border-top: 1px solid ${LIGHT.divider}"
  >
    <h2 style="margin: 0; font-size: 16px">${name}</h2>
    <p class="muted" style="margin: 0 0 8px; font-size: 14px; ${MUTED}">${email}</p>
    <table style="width: 100%; border-collapse: collapse; font-size: 15px">
      ${gaps.map(gapRow)}
    </table>
  </div>`;
}

function gapRow({ day, missing }: Gap): Html {
  return html`<tr>
    <td style="padding: 2px 0">${formatDay(day, 'short')}</td>
    <td style="padding: 2px 0; text-align: right">${missing}</td>
  </tr>`;
}
