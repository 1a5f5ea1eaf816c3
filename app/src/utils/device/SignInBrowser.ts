import type { Unsubscribe } from './Watchable';

export interface SignInBrowser {
  /** Shows the confirmation page, and resolves when the user is back, with or without a code. */
  open: (url: string) => Promise<void>;
  /** Reports each code that reopened the app, also one that launched it. The same code may come twice. */
  onCode: (listener: (code: string) => void) => Unsubscribe;
}
