import { html } from '../../html/html.ts';
import type { Page } from '../../html/page.ts';
import { SIGN_IN_STYLES } from './sign-in-styles.ts';

/** A page and not a redirect, because the link may be opened on a device that does not have the app. */
export function openAppPage(code: string, appUrl: string): Page {
  return {
    title: 'Finish signing in',
    styles: SIGN_IN_STYLES,
    body: html`<h1>Finish signing in</h1>
      <p class="muted">On the phone where you started, go back to the app.</p>
      <a class="button" href="${appUrl}">Open Shiftreel</a>
      <p class="or muted">or type this code there</p>
      <p class="card code">${code}</p>`,
  };
}
