import type { Records, RecordStore } from '../storage/RecordStore';
import type { Topic } from './Report';
import { ticketPrefix } from './ticketKey';
import { topicId } from './workItems';

export interface ProjectChoice {
  projectId: string;
  chosenAt: number;
}

const RECENT_PROJECTS = 5;

function memoryId(topic: Topic): string {
  return topicId(topic.kind === 'ticket' ? { ...topic, name: ticketPrefix(topic.name) } : topic);
}

/** The choice for a manual line fills nothing in later, but counts as recent. */
export function rememberProject(
  memory: RecordStore<ProjectChoice>,
  topic: Topic | null,
  projectId: string,
): void {
  void memory.put(topic ? memoryId(topic) : `manual:${projectId}`, { projectId, chosenAt: Date.now() });
}

/** The project last chosen for this ticket's prefix, or for this repository. */
export function rememberedProject(memory: Records<ProjectChoice>, topic: Topic): string | null {
  return memory[memoryId(topic)]?.projectId ?? null;
}

export function recentProjectIds(memory: Records<ProjectChoice>): string[] {
  const latestFirst = Object.values(memory).sort((a, b) => b.chosenAt - a.chosenAt);
  return [...new Set(latestFirst.map(({ projectId }) => projectId))].slice(0, RECENT_PROJECTS);
}
