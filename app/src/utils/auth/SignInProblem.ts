import { NOT_LINKED_MESSAGE, notLinkedSchema } from '@shiftreel/core';

import { ApiError } from '../api/ApiError';

export type SignInProblem =
  | { kind: 'offline' | 'refused' | 'sessionEnded'; message: string }
  | { kind: 'notLinked'; message: string; account: string };

export const SESSION_ENDED: SignInProblem = {
  kind: 'sessionEnded',
  message: 'Your session has ended. Sign in again, and unfinished work carries on',
};

export function signInProblemFor(error: unknown): SignInProblem {
  if (!(error instanceof ApiError)) {
    return { kind: 'refused', message: "Sign-in didn't finish on this device. Try again" };
  }
  const notLinked = notLinkedSchema.safeParse(error.body);
  if (notLinked.success)
    return { kind: 'notLinked', message: NOT_LINKED_MESSAGE, account: notLinked.data.account };
  return { kind: error.isPassing ? 'offline' : 'refused', message: error.message };
}
