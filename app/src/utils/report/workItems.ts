import type { Commit } from '@shiftreel/core';

import { describeWork } from './describeWork';
import type { Topic } from './Report';
import { findTicketKey } from './ticketKey';

export interface WorkItem {
  topic: Topic;
  firstSha: string;
  commitShas: string[];
  description: string;
}

export function topicOf({ message, repo }: Commit): Topic {
  const ticket = findTicketKey(message);
  return ticket ? { kind: 'ticket', name: ticket } : { kind: 'repository', name: repo };
}

export function topicId({ kind, name }: Topic): string {
  return `${kind}:${name}`;
}

/** In the order in which work on each began. */
export function groupIntoWorkItems(commits: readonly Commit[]): WorkItem[] {
  const groups = new Map<string, { topic: Topic; firstSha: string; members: Commit[] }>();
  for (const commit of commits) {
    const topic = topicOf(commit);
    const group = groups.get(topicId(topic)) ?? { topic, firstSha: commit.sha, members: [] };
    group.members.push(commit);
    groups.set(topicId(topic), group);
  }

  return [...groups.values()].map(({ topic, firstSha, members }) => {
    const subjects = members.map(({ message }) => message);
    return {
      topic,
      firstSha,
      commitShas: members.map(({ sha }) => sha),
      description:
        describeWork(subjects, topic.kind === 'ticket' ? topic.name : null) || `Work on ${topic.name}`,
    };
  });
}
