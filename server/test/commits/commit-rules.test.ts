import { describe, expect, it } from 'vitest';

import { DAY, DEVELOPER, startCommitServer, work } from './fixtures.ts';

const { server, developer, list, messages, addRepo } = await startCommitServer();

const byOther = (message, time = '09:00', fields = {}) =>
  work(message, time, { author: 'other@example.com', ...fields });
const at = (authoredAt) => ({ message: authoredAt, author: DEVELOPER, authoredAt });

describe('GET /commits', () => {
  it('gives subject lines from all repositories, oldest first', async () => {
    const shop = await addRepo('shop', [work('Fix search\n\nIt broke on small screens.', '14:05')]);
    const billing = await addRepo('billing', [work('Повторять возвраты\r\nwithout a blank line', '10:42')]);

    const { commits, stale } = await list({ refresh: false });

    expect(commits).toEqual([
      {
        sha: billing.git(['rev-parse', 'main']),
        repo: 'billing',
        message: 'Повторять возвраты',
        authoredAt: `${DAY}T10:42:00.000Z`,
      },
      {
        sha: shop.git(['rev-parse', 'main']),
        repo: 'shop',
        message: 'Fix search',
        authoredAt: `${DAY}T14:05:00.000Z`,
      },
    ]);
    expect(stale).toBeUndefined();
  });

  it.each(['', '?date=2026-02-30', `?date=${DAY}&refresh=maybe`])('refuses the query "%s"', async (query) => {
    expect(await developer.get(`/commits${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });
});

describe("a commit's day", () => {
  it('is that of its author date, not its commit date', async () => {
    await addRepo('shop', [work('Landed later', '10:00', { committedAt: '2026-06-12T10:00Z' })]);
    expect(await messages()).toEqual(['Landed later']);
    expect(await messages({ date: '2026-06-12' })).toEqual([]);
  });

  it.each([
    ['23 hours', 'Europe/Berlin', '2026-03-29', '2026-03-28T23:00:00Z', '2026-03-29T21:59:59Z'],
    ['25 hours', 'America/New_York', '2026-11-01', '2026-11-01T04:00:00Z', '2026-11-02T04:59:59Z'],
    ['no midnight', 'America/Santiago', '2026-09-06', '2026-09-06T04:00:00Z', '2026-09-07T02:59:59Z'],
    ['the earliest start', 'Pacific/Kiritimati', DAY, '2026-06-09T10:00:00Z', '2026-06-10T09:59:59Z'],
    ['the latest end', 'Etc/GMT+12', DAY, '2026-06-10T12:00:00Z', '2026-06-11T11:59:59Z'],
  ])('follows the local clock on a day with %s', async (_, zone, date, first, last) => {
    const shifted = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();
    await addRepo('shop', [shifted(first, -1000), first, last, shifted(last, 1000)].map(at));
    expect(await messages({ date, zone })).toEqual([first, last]);
  });
});

describe("a commit's owner", () => {
  it('is found by any of their addresses in any case, and never by a part of one', async () => {
    const authors = ['Developer@EXAMPLE.com', 'home@example.org', `web${DEVELOPER}`, `${DEVELOPER}.au`];
    await addRepo(
      'shop',
      authors.map((author, minute) => work(author, `10:0${minute}`, { author })),
    );
    expect(await messages()).toEqual(['Developer@EXAMPLE.com', 'home@example.org']);
  });

  it('may be a co-author', async () => {
    await addRepo('shop', [
      byOther(
        `Paired\n\nCo-authored-by: A <a@example.com>\nCO-AUTHORED-BY: D <DEVELOPER@example.com>`,
        '10:00',
      ),
      byOther(`Squashed\n\n* One\n\nCo-authored-by: ${DEVELOPER}\n\n* Two`, '10:01'),
      byOther(`Mentioned\n\nReviewed-by: D <${DEVELOPER}>`, '10:02'),
      byOther(`Someone else\n\nCo-authored-by: W <web${DEVELOPER}>`, '10:03'),
    ]);
    expect(await messages()).toEqual(['Paired', 'Squashed']);
  });

  it('sees it once when they are both author and co-author', async () => {
    await addRepo('shop', [work('Both\n\nCo-authored-by: D <home@example.org>')]);
    expect(await messages()).toEqual(['Both']);
  });
});

describe('branches', () => {
  it('all count, while merges and pull request refs do not', async () => {
    const shop = await addRepo('shop');
    const [, , proposed] = shop.commit([
      work('On main', '10:00'),
      work('On a branch', '11:00', { branch: 'feature/search' }),
      work('Only proposed', '12:00', { branch: 'fork' }),
    ]);
    shop.git(['update-ref', 'refs/pull/1/head', proposed]);
    shop.git(['branch', '-D', 'fork']);
    shop.commit([work('Not merged', '13:00', { branch: 'spike' })]);
    shop.git(['merge', '--no-ff', '--no-commit', 'feature/search']);
    shop.git(['commit', '--message=Merge', `--author=D <${DEVELOPER}>`, `--date=${DAY}T14:00Z`]);

    expect(await messages()).toEqual(['On main', 'On a branch', 'Not merged']);
  });

  it('leave their commits listed when they are deleted', async () => {
    const shop = await addRepo('shop', [byOther('Start'), work('Tried', '10:00', { branch: 'spike' })]);
    shop.git(['branch', '-D', 'spike']);
    shop.commit([work('Tried again', '11:00', { branch: 'spike/second' })]);
    expect(await messages()).toEqual(['Tried', 'Tried again']);
  });
});

describe('a copy of a commit', () => {
  const reword = ['commit', '--amend', '--message=Reworded'];

  it.each([
    ['rebased', 'Second', [['rebase', 'main']]],
    [
      'cherry-picked',
      'Second',
      [
        ['switch', 'main'],
        ['cherry-pick', '-x', 'feature'],
      ],
    ],
    ['reworded', 'Reworded', [reword]],
    ['rebased and reworded', 'Reworded', [['rebase', 'main'], reword]],
  ])('counts once when %s, under its first hash', async (_, wording, commands) => {
    const shop = await addRepo('shop', [
      byOther('Start'),
      work('First', '10:00', { branch: 'feature', files: { first: '1' } }),
      work('Second', '10:00', { branch: 'feature', files: { second: '2' } }),
      byOther('Meanwhile', '11:00', { files: { other: '3' } }),
    ]);
    const [first, second] = shop.git(['rev-parse', 'feature~', 'feature']).split('\n');
    for (const command of [['switch', '--force', 'feature'], ...commands]) shop.git(command);

    expect((await list()).commits).toMatchObject([
      { sha: first, message: 'First' },
      { sha: second, message: wording },
    ]);
  });

  it('counts once when amended with other content and wording', async () => {
    const shop = await addRepo('shop', [
      byOther('Start'),
      work('Draft', '10:00', { files: { kept: '1', stray: '2' } }),
    ]);
    for (const command of [['switch', '--force', 'main'], ['rm', 'stray'], reword]) shop.git(command);

    expect(await messages()).toEqual(['Reworded']);
  });

  it('counts once in a fork', async () => {
    const shop = await addRepo('shop', [work('Shared')]);
    await server.admin('repos', 'add', 'fork', shop.path);
    expect((await list()).commits).toMatchObject([{ repo: 'shop', message: 'Shared' }]);
  });
});

describe('different commits of one second', () => {
  it('all count on one branch, even with one message', async () => {
    await addRepo('shop', [work('wip'), work('wip'), work('Done')]);
    expect(await messages()).toEqual(['wip', 'wip', 'Done']);
  });

  it.each(['10:00', '10:05'])('all count on separate branches, with one committed at %s', async (time) => {
    const onBranch = (branch, at) =>
      work(branch, '10:00', { branch, committedAt: `${DAY}T${at}Z`, files: { [branch]: '' } });
    await addRepo('shop', [byOther('Start'), onBranch('left', '10:00'), onBranch('right', time)]);
    expect((await messages()).sort()).toEqual(['left', 'right']);
  });

  it('all count in separate repositories', async () => {
    await addRepo('shop', [work('Bump version', '10:00', { files: { shop: '2' } })]);
    await addRepo('billing', [work('Bump version', '10:00', { files: { billing: '2' } })]);
    expect(await messages()).toEqual(['Bump version', 'Bump version']);
  });
});

describe('odd commits', () => {
  const NOON = Date.parse(`${DAY}T12:00Z`) / 1000;
  const signed = (date, email = DEVELOPER) => `D <${email}> ${date} +0000`;

  it.each([
    [
      'a huge message',
      {
        author: signed(NOON, 'other@example.com'),
        message: `${'x'.repeat(5e6)}\n\nCo-authored-by: <${DEVELOPER}>`,
      },
      ['x'.repeat(1000)],
    ],
    ['no message', { message: '' }, ['']],
    ['a NUL in its message', { message: 'Cut\0off' }, ['Cut']],
    ['bytes that are not UTF-8', { message: 'Caf\xe9 menu' }, ['Caf\ufffd menu']],
    ['a declared encoding', { headers: 'encoding ISO-8859-1\n', message: 'Caf\xe9 menu' }, ['Café menu']],
    [
      'a huge address',
      { message: `Odd\n\nCo-authored-by: <${Array.from({ length: 5000 }, (_, n) => n)}>` },
      ['Odd'],
    ],
    ['an absurd commit date', { committer: signed('99999999999999999') }, ['Odd']],
    ['an absurd author date', { author: signed('99999999999999999') }, []],
    ['a negative author date', { author: signed(-5) }, []],
    ['a broken author line', { author: 'nobody' }, []],
  ])('never stop the index: %s', async (_, oddity, expected) => {
    const { author = signed(NOON), committer = signed(NOON), headers = '', message = 'Odd' } = oddity;
    const shop = await addRepo('shop');
    const [parent] = shop.commit([work('Before', '11:00')]);
    const tree = shop.git(['rev-parse', 'main^{tree}']);
    const object = `tree ${tree}\nparent ${parent}\nauthor ${author}\ncommitter ${committer}\n${headers}\n${message}`;
    const sha = shop.git(
      ['hash-object', '-t', 'commit', '-w', '--literally', '--stdin'],
      Buffer.from(object, 'latin1'),
    );
    shop.git(['update-ref', 'refs/heads/main', sha]);
    shop.commit([work('After', '13:00')]);

    expect(await list()).toMatchObject({ messages: ['Before', ...expected, 'After'], stale: undefined });
  });
});
