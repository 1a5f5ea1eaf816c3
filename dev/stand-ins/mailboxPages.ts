import { type Html, html, sendPage } from '@shiftreel/server';
import type { FastifyPluginCallback } from 'fastify';

import type { Mailbox, Message } from './mailbox.ts';
import { MAILBOX_PATH } from '../names.ts';

const STYLES = `
  .brand { margin-bottom: 1rem; }
  .spread { display: flex; align-items: center; justify-content: space-between; gap: 1rem; }
  .spread > :last-child { flex: none; }
  .panes { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; align-items: start; }
  nav.card { max-height: 14rem; padding: 0.5rem; overflow-y: auto; }
  nav a { display: block; padding: 0.75rem; border-radius: 0.875rem; color: inherit; text-decoration: none; }
  nav a:hover { background: var(--background); }
  nav a[aria-current='true'] { background: var(--tonal); }
  nav .muted span { overflow: hidden; font-size: 0.875rem; text-overflow: ellipsis; white-space: nowrap; }
  iframe { width: 100%; height: max(30rem, 100vh - 22rem); border: 1px solid var(--divider); border-radius: 0.875rem; }
  .bubble { max-width: 26rem; padding: 1rem; border-radius: 1.25rem 1.25rem 1.25rem 0.25rem; background: var(--tonal); color: var(--onTonal); }
  .bubble span { white-space: pre-line; }
  @media (min-width: 52rem) {
    .panes { grid-template-columns: 22rem minmax(0, 1fr); }
    nav.card { max-height: max(37rem, 100vh - 15rem); }
  }
`;

const titleOf = (message: Message): string => ('subject' in message ? message.subject : 'Text message');

const timeOf = ({ sentAt }: Message): string =>
  new Date(sentAt).toLocaleString('en-GB', {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

function entry(message: Message, isOpen: boolean): Html {
  return html`<a href="${MAILBOX_PATH}/${message.id}" aria-current="${String(isOpen)}">
    <span class="spread muted"><span>${message.to}</span><span>${timeOf(message)}</span></span>
    ${titleOf(message)}
  </a>`;
}

function content(message: Message): Html {
  if ('html' in message) {
    const page = message.html.replace('<head>', '<head><base target="_top">');
    return html`<iframe
      title="The mail"
      sandbox="allow-top-navigation-by-user-activation"
      srcdoc="${page}"
    ></iframe>`;
  }
  const parts = message.text
    .split(/(https?:\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}">${part}</a>` : part));
  return html`<p class="bubble"><span>${parts}</span></p>`;
}

function panes(messages: Message[], openId: string | undefined): Html {
  const open = messages.find(({ id }) => id === openId) ?? messages[0];
  if (!open)
    return html`<p class="card">Nothing yet. Ask for a sign-in code or send a day, then refresh.</p>`;
  return html`<div class="panes">
    <nav class="card" aria-label="Messages">
      ${messages.map((message) => entry(message, message === open))}
    </nav>
    <article class="card stack">
      <div>
        <h2>${titleOf(open)}</h2>
        <p class="muted">To ${open.to} · ${timeOf(open)}</p>
      </div>
      ${content(open)}
    </article>
  </div>`;
}

export const mailboxPages: FastifyPluginCallback<{ mailbox: Mailbox }> = (routes, { mailbox }, done) => {
  routes.get<{ Params: { id?: string } }>(`${MAILBOX_PATH}/:id?`, async (request, reply) => {
    const body = html`<div class="spread">
        <h1>Mailbox</h1>
        <a class="button tonal" href="${MAILBOX_PATH}">Refresh</a>
      </div>
      <p class="muted">In development, every mail and text message arrives here instead of being sent.</p>
      ${panes(await mailbox.newestFirst(), request.params.id)}`;
    sendPage(reply, { title: 'Mailbox', body, styles: STYLES, wide: true });
    return reply;
  });
  done();
};
