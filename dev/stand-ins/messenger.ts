import { type Confirmation, type Html, html, Messenger, sendPage } from '@shiftreel/server';
import type { FastifyPluginCallback } from 'fastify';

import { LOGINS } from '../demo/logins.ts';
import { MESSENGER_NAME } from '../names.ts';

const PAGE_PATH = '/dev/messenger';
const CALLBACK_PATH = '/auth/messenger/callback';

/** Confirms whichever test login is clicked. */
export class DemoMessenger extends Messenger {
  readonly name = MESSENGER_NAME;

  confirmationUrl({ state }: Confirmation): Promise<string> {
    return Promise.resolve(`${PAGE_PATH}?state=${encodeURIComponent(state)}`);
  }

  confirmedAccount(query: URLSearchParams): Promise<string | null> {
    return Promise.resolve(LOGINS.find(({ account }) => account === query.get('account'))?.account ?? null);
  }
}

const STYLES = `
  a.card { display: grid; gap: 0.25rem; color: inherit; text-decoration: none; }
  a.card:hover { box-shadow: inset 0 0 0 2px var(--primary); }
  a.card:active { background: var(--tonal); }
  .who { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0.25rem 1rem; }
  .account { font-size: 0.875rem; }
`;

const callback = (query: Record<string, string>): string =>
  `${CALLBACK_PATH}?${String(new URLSearchParams(query))}`;

function loginCard({ account, name, kind, note }: (typeof LOGINS)[number], state: string): Html {
  return html`<a class="card" href="${callback({ state, account })}">
    <div class="who">
      <h2>${name}</h2>
      <span class="badge ${kind === 'Not linked' && 'warning'}">${kind}</span>
    </div>
    <p>${note}</p>
    <p class="account muted">${account}</p>
  </a>`;
}

export const messengerPages: FastifyPluginCallback = (routes, _, done) => {
  routes.get<{ Querystring: { state: string } }>(PAGE_PATH, ({ query: { state } }, reply) => {
    const body = html`<h1>Choose a test login</h1>
      <p class="muted">In development, this page takes the place of your company’s messenger.</p>
      ${LOGINS.map((login) => loginCard(login, state))}
      <a class="button plain" href="${callback({ state })}">Cancel</a>`;
    sendPage(reply, { title: MESSENGER_NAME, body, styles: STYLES });
  });
  done();
};
