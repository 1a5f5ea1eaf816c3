import { formatHours } from '@shiftreel/core';

import { type Html, html } from '../../html/html.ts';
import { LIGHT } from '../../html/palette.ts';
import type { Report } from '../../submissions/report.entity.ts';
import { hoursByProject, type ProjectHours, type WorkLine } from '../briefing/hours-by-project.ts';
import { describeCommits, describeWork } from '../briefing/wording.ts';

const HEADING = `padding: 12px 0 4px; border-top: 1px solid ${LIGHT.divider}; font-weight: 600; text-align: left; vertical-align: top`;
const LINE = 'padding: 0 0 12px; font-size: 15px; vertical-align: top';
const HOURS = 'padding-left: 16px; text-align: right; white-space: nowrap';
const MUTED = `color: ${LIGHT.muted}`;

export function reportText({ lines, totalHours }: Report): string {
  return [...hoursByProject(lines).map(projectText), `Total: ${formatHours(totalHours)}`].join('\n\n');
}

function projectText({ name, hours, lines }: ProjectHours): string {
  return [`${name}: ${formatHours(hours)}`, ...lines.map(lineText)].join('\n');
}

function lineText(line: WorkLine): string {
  const facts = [formatHours(line.hours), describeCommits(line)].filter(Boolean);
  return `- ${describeWork(line).replaceAll('\n', '\n  ')} (${facts.join(', ')})`;
}

export function reportTable({ lines, totalHours }: Report): Html {
  return html`<table
    aria-label="Hours by project"
    style="width: 100%; margin-top: 24px; border-collapse: collapse"
  >
    ${hoursByProject(lines).map((project) => [headingRow(project.name, project.hours), project.lines.map(lineRow)])}
    ${headingRow('Total', totalHours)}
  </table>`;
}

function headingRow(name: string, hours: number): Html {
  return html`<tr>
    <th scope="row" class="divided" style="${HEADING}">${name}</th>
    <td class="divided" style="${HEADING}; ${HOURS}">${formatHours(hours)}</td>
  </tr>`;
}

function lineRow(line: WorkLine): Html {
  const commits = describeCommits(line);
  return html`<tr>
    <td style="${LINE}; word-break: break-word">
      <div style="white-space: pre-line">${describeWork(line)}</div>
      ${commits && html`<div class="muted" style="${MUTED}; font-size: 13px">${commits}</div>`}
    </td>
    <td class="muted" style="${LINE}; ${HOURS}; ${MUTED}">${formatHours(line.hours)}</td>
  </tr>`;
}
