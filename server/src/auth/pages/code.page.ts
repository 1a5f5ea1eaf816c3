import type { StartSignIn } from '@shiftreel/core';

import { html } from '../../html/html.ts';
import type { Page } from '../../html/page.ts';
import { readEmail } from '../../users/account.ts';
import { CODE_MINUTES } from '../codes/code.ts';
import { pagePath, SIGN_IN_ROUTE } from '../sign-in-addresses.ts';
import { signInForm } from './sign-in-form.ts';
import { SIGN_IN_STYLES } from './sign-in-styles.ts';

export interface CodeStep extends StartSignIn {
  code?: string;
  /** What is wrong with `code`. */
  error?: string;
}

export function codePage({ client, challenge, account, code, error }: CodeStep, cancelUrl: string): Page {
  const whereTo = readEmail(account)
    ? html`A code is on its way to <strong>${account}</strong>.`
    : html`If <strong>${account}</strong> is linked to an account, a code is on its way.`;
  const form = signInForm({
    action: `${SIGN_IN_ROUTE}/code`,
    hidden: { client, challenge, account },
    field: {
      name: 'code',
      label: 'Code',
      value: code,
      error,
      attributes: html`class="code" placeholder="XXXXX-XXXXX" autocomplete="one-time-code"
      autocapitalize="characters" maxlength="64" autofocus`,
    },
    button: html`<button class="button">Continue</button>`,
  });
  return {
    title: 'Enter your code',
    styles: SIGN_IN_STYLES,
    body: html`<h1>Enter your code</h1>
      <p class="muted">${whereTo} It works for ${CODE_MINUTES} minutes.</p>
      ${form}
      <div class="ways-out">
        <a class="button plain" href="${pagePath('', { client, challenge, account })}">Get a new code</a>
        <a class="button plain" href="${cancelUrl}">Cancel</a>
      </div>`,
  };
}
