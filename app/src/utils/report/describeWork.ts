import { MAX_DESCRIPTION_LENGTH } from '@shiftreel/core';

const AUTOSQUASH = /^(?:(?:fixup|squash|amend)!\s*)+/;
const COMMIT_TYPE =
  /^(?:(?:build|bugfix|chore|ci|deps|docs?|feat|feature|fix|hotfix|perf|refactor|style|tests?|wip)(?:\([^)]*\))?!?:\s*|\[?wip\b\]?\s*)+/i;
const TRAILING_NOISE = /\(#\d+\)$|\[(?:skip ci|ci skip)\]/gi;
const EDGE_PUNCTUATION = /^[\s:|,–—-]+|[\s:|,.–—-]{1,8}$/g;
/** Room for the ticket key and for "and 999 more". */
const LONGEST_LIST = MAX_DESCRIPTION_LENGTH - 60;

function plainWork(subject: string, ticket: string | null): string {
  const mention = ticket ? new RegExp(`\\[${ticket}\\]|\\(${ticket}\\)| ?#?${ticket}(?!\\d)`, 'g') : '';
  const text = subject
    .replace(AUTOSQUASH, '')
    .replace(mention, '')
    .replace(EDGE_PUNCTUATION, '')
    .replace(COMMIT_TYPE, '')
    .replace(TRAILING_NOISE, '')
    .replace(EDGE_PUNCTUATION, '')
    .replace(/\s+/g, ' ');
  // A first word such as "iOS" or "package.json" keeps its spelling.
  return text.replace(/^\p{Ll}(?=\p{Ll}*(?: |$))/u, (letter) => letter.toUpperCase());
}

function listWithin(parts: readonly string[]): string {
  let list = '';
  for (const [index, part] of parts.entries()) {
    const longer = list ? `${list}; ${part}` : part;
    if (list && longer.length > LONGEST_LIST) return `${list}; and ${parts.length - index} more`;
    // Without the half of an emoji that a cut can leave behind.
    list = longer.slice(0, LONGEST_LIST).replace(/\p{Surrogate}$/u, '');
  }
  return list;
}

/** Commit subjects as a line of a timesheet: plain words, each piece of work once, the ticket in front. */
export function describeWork(subjects: readonly string[], ticket: string | null): string {
  const parts = new Map<string, string>();
  for (const subject of subjects) {
    const part = plainWork(subject, ticket);
    if (part && !parts.has(part.toLowerCase())) parts.set(part.toLowerCase(), part);
  }
  return [ticket, listWithin([...parts.values()])].filter(Boolean).join(' ');
}
