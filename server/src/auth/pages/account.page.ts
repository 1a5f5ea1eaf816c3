import type { SignInRequest } from '@shiftreel/core';

import { html } from '../../html/html.ts';
import type { Page } from '../../html/page.ts';
import { pagePath, SIGN_IN_ROUTE } from '../sign-in-addresses.ts';
import { signInForm } from './sign-in-form.ts';
import { SIGN_IN_STYLES } from './sign-in-styles.ts';

export interface AccountStep extends SignInRequest {
  account?: string;
  /** What is wrong with `account`. */
  error?: string;
  /** Why the person is back on this page. */
  notice?: string;
}

interface Offers {
  canText: boolean;
  messengerName: string | undefined;
  cancelUrl: string;
}

export function accountPage(step: AccountStep, { canText, messengerName, cancelUrl }: Offers): Page {
  const { client, challenge, account, error, notice } = step;
  const channels = canText ? 'SMS or e-mail' : 'e-mail';
  const introduction = messengerName
    ? html`<a class="button" href="${pagePath('/confirm', { client, challenge })}"
          >Confirm in ${messengerName}</a
        >
        <p class="or muted">or get a code by ${channels}</p>`
    : html`<p class="muted">We will send you a one-time code by ${channels}. No password needed.</p>`;
  const form = signInForm({
    action: `${SIGN_IN_ROUTE}/start`,
    hidden: { client, challenge },
    field: {
      name: 'account',
      label: 'Phone or e-mail',
      value: account,
      error,
      attributes: html`inputmode="email" autocomplete="username" autocapitalize="none" maxlength="320"
      ${(error ?? !messengerName) && html`autofocus`}`,
    },
    button: html`<button class="button ${messengerName && 'tonal'}">Send code</button>`,
  });
  return {
    title: 'Sign in',
    styles: SIGN_IN_STYLES,
    body: html`<h1>Confirm it’s you</h1>
      ${notice && html`<p class="notice" role="alert">${notice}</p>`} ${introduction} ${form}
      <a class="button plain" href="${cancelUrl}">Cancel</a>`,
  };
}
