import type { Commit } from '@shiftreel/core';

import type { DraftLine, ReportBody, Topic } from './Report';
import { groupIntoWorkItems, topicId, type WorkItem } from './workItems';

export interface LineMaker {
  newId: () => string;
  rememberedProject: (topic: Topic) => string | null;
}

export const EMPTY_BODY: ReportBody = { lines: [], seenShas: [] };

export function manualLine(id: string): DraftLine {
  return { id, source: 'Manual', topic: null, commitShas: [], projectId: null, hours: 0, description: '' };
}

function commitLine(item: WorkItem, maker: LineMaker): DraftLine {
  return {
    ...item,
    id: maker.newId(),
    source: 'Commit',
    projectId: maker.rememberedProject(item.topic),
    hours: 0,
  };
}

/** A line that came back from the platform has no topic, and is known by its commits. */
function covers(line: DraftLine, item: WorkItem): boolean {
  if (line.topic) return topicId(line.topic) === topicId(item.topic);
  return line.source === 'Commit' && item.commitShas.includes(line.commitShas[0] ?? '');
}

/** Replaces the commit lines and keeps the manual ones. A work item that is still there keeps project and hours. */
export function rebuild({ lines }: ReportBody, commits: readonly Commit[], maker: LineMaker): ReportBody {
  const fromCommits = groupIntoWorkItems(commits).map((item) => {
    const fresh = commitLine(item, maker);
    const earlier = lines.find((line) => covers(line, item));
    if (!earlier) return fresh;
    return {
      ...fresh,
      id: earlier.id,
      hours: earlier.hours,
      projectId: earlier.projectId ?? fresh.projectId,
    };
  });
  return {
    lines: [...fromCommits, ...lines.filter((line) => line.source === 'Manual')],
    seenShas: commits.map(({ sha }) => sha),
  };
}

export function unseenCommits(
  { seenShas }: Pick<ReportBody, 'seenShas'>,
  commits: readonly Commit[],
): Commit[] {
  const seen = new Set(seenShas);
  return commits.filter(({ sha }) => !seen.has(sha));
}

/** Takes in the commits that are news, and changes nothing that the user typed. */
export function addUnseenCommits(body: ReportBody, commits: readonly Commit[], maker: LineMaker): ReportBody {
  const unseen = new Set(unseenCommits(body, commits).map(({ sha }) => sha));
  let { lines } = body;
  for (const item of groupIntoWorkItems(commits)) {
    if (!item.commitShas.some((sha) => unseen.has(sha))) continue;
    const earlier = lines.find((line) => covers(line, item));
    lines = earlier
      ? lines.map((line) =>
          line === earlier ? { ...line, topic: item.topic, commitShas: item.commitShas } : line,
        )
      : [...lines, commitLine(item, maker)];
  }
  return { lines, seenShas: [...body.seenShas, ...unseen] };
}
