import type { Commit } from '@shiftreel/core';

import type { DraftLine, ReportBody, Topic } from './Report';
import { groupIntoWorkItems, topicId, type WorkItem } from './workItems';

export interface LineMaker {
  newId: () => string;
  rememberedProject: (topic: Topic) => string | null;
}

export function manualLine(id: string): DraftLine {
  return { id, source: 'Manual', topic: null, commitShas: [], projectId: null, hours: 0, description: '' };
}

function commitLine({ topic, commitShas, description }: WorkItem, maker: LineMaker): DraftLine {
  return {
    id: maker.newId(),
    source: 'Commit',
    topic,
    commitShas,
    projectId: maker.rememberedProject(topic),
    hours: 0,
    description,
  };
}

/** A line that came back from the platform has no topic, and is known by its commits. */
function covers(line: DraftLine, item: WorkItem): boolean {
  if (line.topic) return topicId(line.topic) === topicId(item.topic);
  return line.source === 'Commit' && item.commitShas.includes(line.commitShas[0] ?? '');
}

/** A line is named after its first commit, so it stays the same line on screen as later commits come in. */
export function generate(commits: readonly Commit[], maker: LineMaker): ReportBody {
  return {
    lines: groupIntoWorkItems(commits).map((item) => ({ ...commitLine(item, maker), id: item.firstSha })),
    seenShas: commits.map(({ sha }) => sha),
  };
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

function extend(line: DraftLine, item: WorkItem, commits: readonly Commit[]): DraftLine {
  const [generated] = groupIntoWorkItems(commits.filter(({ sha }) => line.commitShas.includes(sha)));
  const isReworded = line.description !== generated?.description;
  const description = isReworded ? line.description : item.description;
  return { ...line, topic: item.topic, commitShas: item.commitShas, description };
}

/** Takes in the commits that are news, and changes nothing that the user typed. */
export function addUnseenCommits(body: ReportBody, commits: readonly Commit[], maker: LineMaker): ReportBody {
  const unseen = new Set(unseenCommits(body, commits).map(({ sha }) => sha));
  let { lines } = body;
  for (const item of groupIntoWorkItems(commits)) {
    if (!item.commitShas.some((sha) => unseen.has(sha))) continue;
    const earlier = lines.find((line) => covers(line, item));
    lines = earlier
      ? lines.map((line) => (line === earlier ? extend(line, item, commits) : line))
      : [...lines, commitLine(item, maker)];
  }
  return { lines, seenShas: [...body.seenShas, ...unseen] };
}
