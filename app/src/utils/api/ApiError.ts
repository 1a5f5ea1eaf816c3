import type { ErrorBody } from '@shiftreel/core';

export type ApiFault =
  /** No reply came. */
  | 'unreachable'
  /** Something other than the platform replied, as a Wi-Fi sign-in page does. */
  | 'intercepted'
  /** The platform is busy or in trouble. */
  | 'unavailable'
  | 'unauthorized'
  | 'gone'
  | 'refused';

const DEFAULT_MESSAGES: Record<ApiFault, string> = {
  unreachable: "Can't reach the server. Check your connection",
  intercepted: 'This network answered in place of the server. It may need you to sign in',
  unavailable: "The server isn't available right now",
  unauthorized: 'Your session has ended. Sign in again',
  gone: 'The server no longer has this',
  refused: 'The server refused the request',
};

export class ApiError extends Error {
  constructor(
    readonly fault: ApiFault,
    message = DEFAULT_MESSAGES[fault],
    /** The platform's own error body, when it sent one. */
    readonly body?: ErrorBody & { account?: string },
  ) {
    super(message);
  }

  /** Trying again later can cure it. */
  get isPassing(): boolean {
    return this.fault === 'unreachable' || this.fault === 'intercepted' || this.fault === 'unavailable';
  }

  get isRefusal(): boolean {
    return this.fault === 'refused' || this.fault === 'gone';
  }
}

export function apiFaultOf(error: unknown): ApiFault | null {
  return error instanceof ApiError ? error.fault : null;
}
