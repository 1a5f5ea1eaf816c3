import type { Project } from '@shiftreel/core';

export interface ProjectChoices {
  recent: Project[];
  others: Project[];
}

/** The open projects whose name or code holds every word of the search, recent ones apart. */
export function projectChoices(
  projects: Iterable<Project>,
  recentIds: readonly string[],
  search: string,
): ProjectChoices {
  const words = search.toLowerCase().split(/\s+/);
  const matches = [...projects].filter(({ id, name, active }) => {
    const text = `${name} ${id}`.toLowerCase();
    return active && words.every((word) => text.includes(word));
  });
  return {
    recent: recentIds.flatMap((recentId) => matches.filter(({ id }) => id === recentId)),
    others: matches.filter(({ id }) => !recentIds.includes(id)),
  };
}
