import { formatHours } from '@shiftreel/core';

import { type Html, html } from '../../../html/html.ts';
import type { Report } from '../../../submissions/report.entity.ts';
import { hoursByProject, type ProjectHours, type WorkLine } from '../../briefing/hours-by-project.ts';
import { describeCommits, describeWork } from '../../briefing/wording.ts';

export function reportSection({ lines, totalHours, supersededAt }: Report): Html {
  return html`<section class="card report" aria-label="Report">
    <h2 class="row">
      <span>${supersededAt ? 'Replaced report' : 'Report'}</span>
      <span class="hours">${formatHours(totalHours)}</span>
    </h2>
    ${hoursByProject(lines).map(projectBlock)}
  </section>`;
}

function projectBlock({ name, hours, lines }: ProjectHours): Html {
  return html`<h3 class="row"><span>${name}</span> <span class="hours">${formatHours(hours)}</span></h3>
    <ul>
      ${lines.map(lineItem)}
    </ul>`;
}

function lineItem(line: WorkLine): Html {
  const commits = describeCommits(line);
  return html`<li class="row">
    <div>
      <p class="work">${describeWork(line)}</p>
      ${commits && html`<p class="muted small">${commits}</p>`}
    </div>
    <span class="hours muted">${formatHours(line.hours)}</span>
  </li>`;
}
