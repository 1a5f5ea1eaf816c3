import type { LoggedCommit } from './git/git-log.ts';

export type IndexedCommit = Omit<LoggedCommit, 'emails'> & { repo: string; indexedAt: Date };

/** One piece of work: a commit, and the copies that were made of it, oldest first. */
type Versions = [IndexedCommit, ...IndexedCommit[]];

type Likeness = (a: IndexedCommit, b: IndexedCommit) => boolean;

const committedApart: Likeness = (a, b) => a.committedAt.getTime() !== b.committedAt.getTime();

/** An amended commit takes its original's place. Two that were found side by side each began a branch. */
const areSiblings: Likeness = (a, b) =>
  a.parent === b.parent && a.indexedAt.getTime() === b.indexedAt.getTime();

/**
 * Git keeps a commit's author and author date in every copy, so only commits that share both are compared.
 * These are the signs that one of two such commits is a copy of the other, surest first.
 */
const SIGNS_OF_A_COPY: Likeness[] = [
  // The very same commit, in a fork or under another branch.
  (a, b) => a.sha === b.sha,
  // Rebased or cherry-picked. A script that commits to two repositories at once has made two commits.
  (a, b) => a.subject === b.subject && (a.repo === b.repo || committedApart(a, b)),
  // Reworded.
  (a, b) => a.repo === b.repo && a.tree === b.tree && a.parent === b.parent,
  // Reworded and changed, at a later time.
  (a, b) => a.repo === b.repo && committedApart(a, b) && !areSiblings(a, b),
];

/** Each line of history among the commits, from parent to child. Commits of one line are never copies of each other. */
function linesOfHistory(commits: readonly IndexedCommit[]): IndexedCommit[][] {
  const bySha = new Map(commits.map((commit) => [commit.sha, commit]));
  const parents = new Set(commits.map((commit) => commit.parent));
  return commits
    .filter((commit) => !parents.has(commit.sha))
    .map((tip) => {
      const line = [tip];
      for (let above = bySha.get(tip.parent); above; above = bySha.get(above.parent)) line.push(above);
      return line.reverse();
    });
}

function gatherCopies(sameSecond: readonly IndexedCommit[]): Versions[] {
  const works: Versions[] = [];
  for (const line of linesOfHistory(sameSecond)) {
    const unplaced = new Set(line);
    const candidates = [...works];
    for (const alike of SIGNS_OF_A_COPY) {
      for (const commit of unplaced) {
        const index = candidates.findIndex((versions) => versions.some((version) => alike(version, commit)));
        if (index < 0) continue;
        candidates.splice(index, 1)[0]?.push(commit);
        unplaced.delete(commit);
      }
    }
    for (const commit of unplaced) works.push([commit]);
  }
  return works;
}

/**
 * Counts each piece of work once. It keeps its first hash, so that a rebase does not look like a new commit to a
 * draft, and takes its latest wording. `commits` come by author date, then by commit date.
 */
export function distinctCommits(commits: readonly IndexedCommit[]): IndexedCommit[] {
  const bySecond = new Map<string, IndexedCommit[]>();
  for (const commit of commits) {
    const key = `${commit.authoredAt.getTime()} ${commit.author}`;
    const sameSecond = bySecond.get(key) ?? [];
    sameSecond.push(commit);
    bySecond.set(key, sameSecond);
  }
  return [...bySecond.values()]
    .flatMap(gatherCopies)
    .map(([first, ...copies]) => ({ ...first, subject: (copies.at(-1) ?? first).subject }));
}
