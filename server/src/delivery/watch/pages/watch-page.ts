import { formatDay } from '@shiftreel/core';

import { type Html, html } from '../../../html/html.ts';
import type { Page } from '../../../html/page.ts';
import type { Briefing } from '../../briefing/briefing.ts';
import { describeSending, type Notice, noticesFor } from '../../briefing/wording.ts';
import { reportSection } from './report-section.ts';
import { videoSection } from './video-section.ts';
import { WATCH_STYLES } from './watch-styles.ts';

export function watchPage(briefing: Briefing, token: string): Page {
  const { submission, video, report } = briefing;
  return {
    title: `${submission.user.name}, ${formatDay(submission.day, 'short')}`,
    wide: true,
    styles: WATCH_STYLES,
    body: html`<hgroup>
        <h1>${submission.user.name}</h1>
        <p class="muted">${formatDay(submission.day, 'full')}</p>
      </hgroup>
      ${noticesFor(briefing).map(noticeLine)}
      <div class="items">${video && videoSection(video, token)} ${report && reportSection(report)}</div>
      <p class="muted small">${describeSending(briefing)} by ${submission.user.email}</p>`,
  };
}

function noticeLine({ label, detail, tone }: Notice): Html {
  return html`<p class="notice"><span class="badge ${tone}">${label}</span> ${detail}</p>`;
}
