import type { FastifyReply } from 'fastify';

import { Html, html } from './html.ts';
import { FAVICON_URL, MARK } from './mark.ts';
import { FONT_STYLESHEET } from './page-font.ts';
import { PAGE_STYLES } from './page-styles.ts';

export interface Page {
  title: string;
  /** Starts with the page's `<h1>`. */
  body: Html;
  /** CSS that only this page needs. */
  styles?: string;
  /** Fills a desktop window instead of a phone-sized column. */
  wide?: boolean;
}

function renderPage({ title, body, styles = '', wide = false }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Shiftreel</title>
        <link rel="icon" href="${FAVICON_URL}" />
        <link rel="stylesheet" href="${FONT_STYLESHEET}" />
        ${new Html(`<style>${PAGE_STYLES}${styles}</style>`)}
      </head>
      <body class="${wide && 'wide'}">
        <header class="brand"><span aria-hidden="true">${MARK}</span>Shiftreel</header>
        <main>${body}</main>
      </body>
    </html>`.markup;
}

export function sendPage(reply: FastifyReply, page: Page): void {
  reply.type('text/html; charset=utf-8').send(renderPage(page));
}
