import fc from 'fast-check';
import { expect, it } from 'vitest';

import { distinctCommits } from './distinct-commits.ts';

/** One branch of commits that were all authored in the same second, as it stood after `round` rewrites. */
const branch = (subjects, round) =>
  subjects.map((subject, index) => ({
    repo: 'shop',
    sha: `${round}-${index}`,
    parent: `${round}-${index - 1}`,
    tree: `tree ${round}-${index}`,
    author: 'developer@example.com',
    authoredAt: new Date(0),
    committedAt: new Date(round * 1000),
    indexedAt: new Date(round * 1000),
    subject,
  }));

it('keeps exactly the first commits of a branch, however often it is reordered, cut down and reworded', () => {
  const subject = fc.constantFrom('wip', 'Fix search', 'Add tests', 'Tidy up');
  const history = fc
    .array(subject, { minLength: 1, maxLength: 6 })
    .chain((first) => fc.tuple(fc.constant(first), fc.array(fc.array(subject, { maxLength: first.length }))));
  fc.assert(
    fc.property(history, ([first, rewrites]) => {
      const shas = (commits) => commits.map(({ sha }) => sha);
      expect(shas(distinctCommits([first, ...rewrites].flatMap(branch)))).toEqual(shas(branch(first, 0)));
    }),
  );
});

it('gives a new wording to the commit that lost its own', () => {
  const commits = [...branch(['One', 'Two', 'Three'], 0), ...branch(['Three', 'Second', 'One'], 1)];
  expect(distinctCommits(commits).map(({ subject }) => subject)).toEqual(['One', 'Second', 'Three']);
});
