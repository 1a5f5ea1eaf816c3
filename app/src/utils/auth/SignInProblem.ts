import { NOT_LINKED_MESSAGE } from '@shiftreel/core';

import { ApiError } from '../api/ApiError';

export type SignInProblem =
  | { kind: 'offline' | 'refused' | 'sessionEnded'; message: string }
  | { kind: 'notLinked'; message: string; account: string };

export const SESSION_ENDED: SignInProblem = {
  kind: 'sessionEnded',
  message: 'Your session has ended. Sign in again, and unfinished work carries on',
};

export const FOREIGN_LINK: SignInProblem = {
  kind: 'refused',
  message: 'That link works only where you asked for it. Open it there, or sign in here',
};

export function signInProblemFor(error: unknown): SignInProblem {
  if (!(error instanceof ApiError)) {
    return { kind: 'refused', message: "Sign-in didn't finish on this device. Try again" };
  }
  const account = error.body?.account;
  if (account) return { kind: 'notLinked', message: NOT_LINKED_MESSAGE, account };
  return { kind: error.isPassing ? 'offline' : 'refused', message: error.message };
}
