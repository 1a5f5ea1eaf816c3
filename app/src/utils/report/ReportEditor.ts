import type { Commit } from '@shiftreel/core';

import type { Workspace } from '../services/Workspace';
import { addUnseenCommits, type LineMaker, manualLine, rebuild } from './buildLines';
import { rememberedProject, rememberProject } from './projectMemory';
import type { DraftLine, Report } from './Report';
import { suggestHours } from './suggestHours';
import { topicOf } from './workItems';

/** What a user can do to one day's report. Each change is saved as it is made. */
export class ReportEditor {
  private readonly maker: LineMaker;

  constructor(
    private readonly workspace: Pick<Workspace, 'drafts' | 'projectMemory' | 'preferences'>,
    private readonly untouched: Report,
    private readonly commits: readonly Commit[],
    newId: () => string,
  ) {
    this.maker = {
      newId,
      rememberedProject: (topic) => rememberedProject(workspace.projectMemory.getState(), topic),
    };
  }

  changeLine(id: string, change: Partial<Pick<DraftLine, 'hours' | 'description'>>): void {
    this.editLine(id, change);
  }

  chooseProject(id: string, projectId: string): void {
    const line = this.editLine(id, { projectId });
    const commit = this.commits.find(({ sha }) => line?.commitShas.includes(sha));
    rememberProject(
      this.workspace.projectMemory,
      line?.topic ?? (commit ? topicOf(commit) : null),
      projectId,
    );
  }

  /** Gives the new line's id. */
  addManualLine(): string {
    const line = manualLine(this.maker.newId());
    this.editLines((lines) => [...lines, line]);
    return line.id;
  }

  /** Gives the way to undo it. */
  removeLine(id: string): () => void {
    const before = this.workspace.drafts.latest(this.untouched).lines;
    const index = before.findIndex((line) => line.id === id);
    this.editLines((lines) => lines.filter((line) => line.id !== id));
    return () => {
      this.editLines((lines) => {
        // Discarding a correction brings the line back too.
        const others = lines.filter((line) => line.id !== id);
        return [...others.slice(0, index), ...before.slice(index, index + 1), ...others.slice(index)];
      });
    };
  }

  /** Gives the lines as they are then. */
  suggestHours(): DraftLine[] {
    const { usualHours } = this.workspace.preferences.getState();
    return this.editLines((lines) => suggestHours(lines, this.commits, usualHours));
  }

  addNewCommits(): void {
    this.workspace.drafts.edit(this.untouched, (body) => addUnseenCommits(body, this.commits, this.maker));
  }

  rebuild(commits: readonly Commit[]): void {
    this.workspace.drafts.edit(this.untouched, (body) => rebuild(body, commits, this.maker));
  }

  markReady(): void {
    this.workspace.drafts.markReady(this.untouched);
  }

  /** Stores a generated report as it stands, for a user who saves without having changed it. */
  keep(): void {
    this.workspace.drafts.keep(this.untouched);
  }

  private editLine(id: string, change: Partial<DraftLine>): DraftLine | undefined {
    const lines = this.editLines((all) =>
      all.map((line) => (line.id === id ? { ...line, ...change } : line)),
    );
    return lines.find((line) => line.id === id);
  }

  private editLines(change: (lines: DraftLine[]) => DraftLine[]): DraftLine[] {
    return this.workspace.drafts.edit(this.untouched, ({ lines }) => ({ lines: change(lines) })).lines;
  }
}
