import type { CommitsOfDay } from './useCommits';

export const NO_COMMITS = 'No commits for this date — add lines manually';

/** Says "No commits" only when every repository was really looked at. */
export function explainNoLines({
  commits,
  staleRepositories,
}: Pick<CommitsOfDay, 'commits' | 'staleRepositories'>): string {
  if (!commits) return "Couldn't load your commits — add lines manually";
  if (commits.length > 0) return 'No lines yet — add one, or rebuild from commits';
  return staleRepositories.length > 0
    ? 'Some repositories are out of reach — add lines manually'
    : NO_COMMITS;
}
