import { MAX_DESCRIPTION_LENGTH } from '@shiftreel/core';

export interface LoggedCommit {
  sha: string;
  tree: string;
  /** Empty for a repository's first commit. */
  parent: string;
  author: string;
  /** The author's and the co-authors' addresses, in lower case. */
  emails: string[];
  authoredAt: Date;
  committedAt: Date;
  subject: string;
}

/** What `git log` needs to print for `parseLog`, whatever the server's own git settings say. */
export const LOG_OPTIONS = [
  '-z',
  '--format=%H%n%T%n%P%n%ae%n%at%n%ct%n%B',
  '--encoding=UTF-8',
  '--no-mailmap',
  '--no-show-signature',
];

const CO_AUTHOR = /^\s*co-authored-by:/i;
const MAX_EMAIL_LENGTH = 320;
const LATEST_TIME = Date.UTC(9999, 0);
const KEPT_END_LENGTH = 64 * 1024;

function readDate(seconds: string): Date | null {
  const time = Number.parseInt(seconds) * 1000;
  return time >= 0 && time < LATEST_TIME ? new Date(time) : null;
}

/** Reads "Name <address>", and a bare address too. */
function coAuthorIn(line: string): string {
  return /<([^<>]*)>/.exec(line)?.[1] ?? line.replace(CO_AUTHOR, '');
}

/** Null for a commit whose date belongs to no day. */
function parseCommit(record: string): LoggedCommit | null {
  const [sha = '', tree = '', parent = '', author = '', authored = '', committed = '', ...message] =
    record.split('\n');
  const authoredAt = readDate(authored);
  if (!authoredAt) return null;
  const emails = [author, ...message.filter((line) => CO_AUTHOR.test(line)).map(coAuthorIn)]
    .map((email) => email.trim().toLowerCase())
    .filter((email) => email !== '' && email.length <= MAX_EMAIL_LENGTH);
  const subject = message.find((line) => line.trim() !== '') ?? '';
  return {
    sha,
    tree,
    parent,
    author: author.slice(0, MAX_EMAIL_LENGTH).toLowerCase(),
    emails: [...new Set(emails)],
    authoredAt,
    committedAt: readDate(committed) ?? authoredAt,
    subject: subject.trim().slice(0, MAX_DESCRIPTION_LENGTH),
  };
}

/** Of a huge message only the ends matter: the subject opens it, and the co-authors close it. */
function keepEnds(record: string): string {
  if (record.length <= 3 * KEPT_END_LENGTH) return record;
  return `${record.slice(0, KEPT_END_LENGTH)}\n${record.slice(-KEPT_END_LENGTH)}`;
}

/** Reads `git log` in flat memory, and gives its commits in batches of about `batchSize`. */
export async function* parseLog(
  output: AsyncIterable<string>,
  batchSize: number,
): AsyncGenerator<LoggedCommit[]> {
  const batch: LoggedCommit[] = [];
  let unfinished = '';
  for await (const chunk of output) {
    const records = (unfinished + chunk).split('\0');
    unfinished = keepEnds(records.pop() ?? '');
    batch.push(...records.map(parseCommit).filter((commit) => commit !== null));
    if (batch.length >= batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}
