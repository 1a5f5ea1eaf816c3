import { formatDay, formatHours } from '@shiftreel/core';

import { type Html, html } from '../../html/html.ts';
import { LIGHT } from '../../html/palette.ts';
import { mailButton, mailNote, renderMail } from '../../mail/mail-layout.ts';
import type { Mail } from '../../mail/mail-sender.ts';
import type { Briefing } from '../briefing/briefing.ts';
import { describeSending, describeVideo, type Notice, noticesFor } from '../briefing/wording.ts';
import { LINK_TERMS } from '../watch/link-lifetime.ts';
import { reportTable, reportText } from './mailed-report.ts';

const NOTICE_COLOURS: Record<Notice['tone'], string> = {
  tonal: `background: ${LIGHT.tonal}; color: ${LIGHT.onTonal}`,
  warning: `background: ${LIGHT.warning}; color: ${LIGHT.onWarning}`,
};

const action = ({ video }: Briefing): string => (video ? 'Watch the video' : 'Open the report');
const smallPrint = (briefing: Briefing): string =>
  `${describeSending(briefing)} by ${briefing.submission.user.email}. ${LINK_TERMS}`;

export function submissionMail(briefing: Briefing, url: string): Omit<Mail, 'to'> {
  return { subject: subject(briefing), text: asText(briefing, url), html: asHtml(briefing, url) };
}

function subject(briefing: Briefing): string {
  const { submission, video, report } = briefing;
  const items = [video && 'video', report && `report (${formatHours(report.totalHours)})`].filter(Boolean);
  const labels = noticesFor(briefing).map(({ label }) => `[${label}] `);
  return `${labels.join('')}${submission.user.name}: ${items.join(' and ')} for ${formatDay(submission.day, 'short')}`;
}

function asText(briefing: Briefing, url: string): string {
  const { submission, video, report } = briefing;
  const paragraphs = [
    `${submission.user.name}\n${formatDay(submission.day, 'full')}`,
    ...noticesFor(briefing).map(({ label, detail }) => `${label}. ${detail}`),
    `${action(briefing)}${video ? ` (${describeVideo(video)})` : ''}:\n${url}`,
    report && reportText(report),
    smallPrint(briefing),
    'Shiftreel',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

// The link comes before the report, because mail programs cut a long mail short.
function asHtml(briefing: Briefing, url: string): string {
  const { submission, video, report } = briefing;
  return renderMail({
    title: submission.user.name,
    body: html`<p class="muted" style="margin: 0 0 16px; color: ${LIGHT.muted}">
        ${formatDay(submission.day, 'full')}
      </p>
      ${noticesFor(briefing).map(noticeBox)}
      <p style="margin: 20px 0 0">${mailButton(action(briefing), url)}</p>
      ${video && mailNote(describeVideo(video))} ${report && reportTable(report)}
      ${mailNote(smallPrint(briefing))}`,
  });
}

function noticeBox({ label, detail, tone }: Notice): Html {
  const style = `margin: 8px 0 0; padding: 10px 14px; border-radius: 12px; font-size: 15px; ${NOTICE_COLOURS[tone]}`;
  return html`<p class="${tone}" style="${style}"><strong>${label}.</strong> ${detail}</p>`;
}
