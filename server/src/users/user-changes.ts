import { isDeepStrictEqual } from 'node:util';

import { refuseFaults } from '../errors/input-error.ts';
import type { User } from './user.entity.ts';

export type UserDetails = Pick<
  User,
  'email' | 'name' | 'messenger' | 'gitEmails' | 'reportEnabled' | 'managers'
>;

/** What is left out stays as it is. An empty `messenger` unlinks the person. */
export interface UserChange extends Partial<UserDetails> {
  email: string;
  /** Where a file asked for it. */
  rowNumber?: number;
}

const NEWCOMER = { name: '', messenger: null, gitEmails: [], reportEnabled: true, managers: [] };

function apply(change: UserChange, before: Omit<UserDetails, 'email'> = NEWCOMER): UserDetails {
  return {
    email: change.email,
    name: change.name ?? before.name,
    messenger: (change.messenger ?? before.messenger) || null,
    gitEmails: [...new Set([change.email, ...(change.gitEmails ?? before.gitEmails)])],
    reportEnabled: change.reportEnabled ?? before.reportEnabled,
    managers: change.managers ?? before.managers,
  };
}

/** The people who are new or different once `changes` are made. Throws if the result would not hold together. */
export function applyChanges(
  existing: ReadonlyMap<string, UserDetails>,
  changes: readonly UserChange[],
): UserDetails[] {
  const changedEmails = new Set(changes.map(({ email }) => email));
  const others = [...existing.values()].filter(({ email }) => !changedEmails.has(email));
  const ownerByAccount = new Map(others.map(({ messenger, email }) => [messenger, email]));
  const faults: string[] = [];

  const people = changes.map((change) => {
    const person = apply(change, existing.get(change.email));
    const place = change.rowNumber ? `Row ${change.rowNumber}: ` : '';
    const owner = ownerByAccount.get(person.messenger);
    if (!person.name) faults.push(`${place}${person.email} is new and needs a name`);
    if (person.messenger && owner) faults.push(`${place}${person.messenger} is already linked to ${owner}`);
    ownerByAccount.set(person.messenger, person.email);
    return person;
  });
  refuseFaults(faults);
  return people.filter((person) => !isDeepStrictEqual(person, existing.get(person.email)));
}
