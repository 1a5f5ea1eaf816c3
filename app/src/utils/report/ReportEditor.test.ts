import { randomUUID } from 'node:crypto';

import { localDay } from '@shiftreel/core';
import { expect, it } from 'vitest';

import { signedInApp } from '../../../../test/stand-ins/TestApp';
import { generate } from './buildLines';
import { projectChoices } from './projectChoices';
import { recentProjectIds } from './projectMemory';
import { fromReportInForce } from './Report';
import { ReportEditor } from './ReportEditor';

const refund = { sha: 'a', repo: 'billing-api', message: 'PAY-214 Retry refunds' };
const backoff = { sha: 'b', repo: 'billing-api', message: 'PAY-214 Cap the backoff' };
const search = { sha: 'c', repo: 'storefront', message: 'Fix search' };
const invoice = { sha: 'd', repo: 'storefront', message: 'PAY-300 Show invoices' };

const generated = (commits) => generate(commits, { newId: randomUUID, rememberedProject: () => 'PAY' });

async function draftOf(commits) {
  const { app } = await signedInApp();
  const blank = { id: 'blank', date: localDay(), status: { state: 'Draft' }, lines: [], seenShas: [] };
  const editorWith = (known, start = blank) => new ReportEditor(app.workspace, start, known, randomUUID);
  const editor = editorWith(commits);
  if (commits.length > 0) editor.rebuild(commits);
  const lines = () => app.day().report.lines;
  const table = () => lines().map(({ description, projectId, hours }) => [description, projectId, hours]);
  return { app, editor, editorWith, lines, table };
}

it('rebuilds commit lines, keeping manual lines and the project and hours of work that is still there', async () => {
  const { editor, lines, table } = await draftOf([refund, search]);
  editor.changeLine(lines()[0].id, { hours: 3, description: 'Reworded' });
  editor.chooseProject(lines()[0].id, 'PAY');
  editor.changeLine(editor.addManualLine(), { hours: 1, description: 'Stand-up' });

  editor.rebuild([refund, backoff]);
  expect(table()).toEqual([
    ['PAY-214 Retry refunds; Cap the backoff', 'PAY', 3],
    ['Stand-up', null, 1],
  ]);
});

it('adds new commits without touching what was typed or bringing back a deleted line', async () => {
  const { editor, editorWith, lines, table } = await draftOf([refund, search]);
  editor.changeLine(lines()[0].id, { description: 'Reworded' });
  editor.removeLine(lines()[1].id);

  editorWith([refund, search, backoff, invoice]).addNewCommits();
  expect(table().map(([description]) => description)).toEqual(['Reworded', 'PAY-300 Show invoices']);
  expect(lines()[0].commitShas).toEqual(['a', 'b']);
});

it('names an added commit in a description that the user has not reworded', async () => {
  const { editor, editorWith, lines, table } = await draftOf([refund]);
  editor.changeLine(lines()[0].id, { hours: 8 });

  editorWith([refund, backoff]).addNewCommits();
  expect(table()).toEqual([['PAY-214 Retry refunds; Cap the backoff', null, 8]]);
});

it('keeps the identity of generated lines as commits come in', () => {
  const idsFor = (...commits) => generated(commits).lines.map(({ id }) => id);
  expect(idsFor(refund)).toEqual(['a']);
  expect(idsFor(refund, search, backoff)).toEqual(['a', 'c']);
});

it("fills in the project last chosen for a ticket's prefix or a repository, but never hours", async () => {
  const { app, editor, lines, table } = await draftOf([refund, search]);
  editor.chooseProject(lines()[0].id, 'PAY');
  editor.chooseProject(lines()[1].id, 'SHOP');
  app.workspace.drafts.discard(localDay());

  editor.rebuild([invoice, search]);
  expect(table()).toEqual([
    ['PAY-300 Show invoices', 'PAY', 0],
    ['Fix search', 'SHOP', 0],
  ]);
});

it('offers recent projects first, searches names and codes, and leaves closed ones out', async () => {
  const { app, editor } = await draftOf([]);
  editor.chooseProject(editor.addManualLine(), 'P-1500');
  const projects = Array.from({ length: 2000 }, (_, n) => ({
    id: `P-${n}`,
    name: `Проект ${n}`,
    active: n !== 1501,
  }));

  const { recent, others } = projectChoices(
    projects,
    recentProjectIds(app.workspace.projectMemory.getState()),
    ' проект p-150',
  );
  expect(recent.map(({ id }) => id)).toEqual(['P-1500']);
  expect(others.map(({ id }) => id).slice(0, 3)).toEqual(['P-150', 'P-1502', 'P-1503']);
});

it('puts a removed line back in its place', async () => {
  const { editor, lines } = await draftOf([refund, search, invoice]);
  const before = lines();
  editor.removeLine(before[1].id)();
  expect(lines()).toEqual(before);
});

async function sentReportOf(commits) {
  const { app, editorWith } = await draftOf([]);
  const inForce = fromReportInForce(localDay(), { id: 'first', ...generated(commits) });
  return { app, inForce, editor: editorWith(commits, inForce) };
}

it('does not double a removed line that discarding the correction has brought back', async () => {
  const { app, inForce, editor } = await sentReportOf([refund, search]);
  const undo = editor.removeLine('a');
  app.workspace.drafts.discard(localDay());
  undo();
  expect(app.day().report).toEqual(inForce);
});

it('leaves a sent report Sent when a rebuild changes nothing', async () => {
  const { app, editor } = await sentReportOf([refund, search]);
  editor.rebuild([refund, search]);
  expect(app.day().report).toMatchObject({ id: 'first', status: { state: 'Sent' } });
});

it('corrects the report in force under a new id, and a rebuild keeps its hours', async () => {
  const { app, editorWith, table } = await draftOf([]);
  const line = {
    id: 'line',
    source: 'Commit',
    commitShas: ['a'],
    projectId: 'PAY',
    hours: 8,
    description: 'Refunds',
  };
  const inForce = fromReportInForce(localDay(), { id: 'first', lines: [line] });

  editorWith([refund], inForce).rebuild([refund]);
  expect(table()).toEqual([['PAY-214 Retry refunds', 'PAY', 8]]);
  expect(app.day().report.id).not.toBe('first');
});
