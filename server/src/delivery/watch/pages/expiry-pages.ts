import { type Html, html } from '../../../html/html.ts';
import type { Page } from '../../../html/page.ts';
import { LINK_DAYS } from '../link-lifetime.ts';

// Anyone may hold an expired link, so these pages name nobody.
function messagePage(title: string, message: string, action?: Html): Page {
  return {
    title,
    body: html`<h1>${title}</h1>
      <p class="muted">${message}</p>
      ${action}`,
  };
}

export function expiredPage(token: string): Page {
  return messagePage(
    'This link has expired',
    `A link works for ${LINK_DAYS} days. A fresh one can go to the address that received this one.`,
    html`<form class="stack" method="post" action="/watch/${token}">
      <button class="button">Mail me a fresh link</button>
    </form>`,
  );
}

export const FORMER_MANAGER_PAGE = messagePage(
  'This link has expired',
  "You are no longer listed as this person's manager, so it cannot be renewed. If that is a mistake, ask your Shiftreel admin.",
);

export const RENEWED_PAGE = messagePage(
  'Check your inbox',
  `A fresh link is on its way to the address that received this one. It works for ${LINK_DAYS} days.`,
);

export const ALREADY_RENEWED_PAGE = messagePage(
  'A fresh link is already on its way',
  'Look in your inbox and your spam folder. If it does not arrive, you can ask again in an hour.',
);
