import { SIGN_IN_PATH } from '@shiftreel/core';

import { Inbox } from '../shared/Inbox';
import type { SignInBrowser } from '../SignInBrowser';

/** Goes to the confirmation page and back in the same tab, so no pop-up blocker stands in the way. */
export function createSignIn(): SignInBrowser {
  const codes = new Inbox<string>();
  const code = takeCodeFromAddress();
  if (code) codes.post(code);

  return {
    open: (url) =>
      new Promise((resolve) => {
        // Only the Back button brings this very page to life again. A code arrives with a fresh one.
        window.addEventListener('pageshow', () => resolve(), { once: true });
        window.location.assign(url);
      }),
    onCode: codes.listen,
  };
}

/** The code must not stay in the history, nor come again with a reload. */
function takeCodeFromAddress(): string | null {
  const { pathname, searchParams } = new URL(window.location.href);
  if (pathname !== `/${SIGN_IN_PATH}`) return null;
  window.history.replaceState(window.history.state, '', pathname);
  return searchParams.get('code');
}
