import { Html, html } from '../html/html.ts';
import { DARK, LIGHT } from '../html/palette.ts';

// Some mail programs drop style sheets, so the light look is inline and only the dark one is here.
const DARK_STYLES = new Html(`<style>
  @media (prefers-color-scheme: dark) {
    body, .ground { background: ${DARK.background} !important; color: ${DARK.text} !important; }
    .card { background: ${DARK.card} !important; }
    .brand, a { color: ${DARK.primary} !important; }
    .muted { color: ${DARK.muted} !important; }
    .divided { border-color: ${DARK.divider} !important; }
    .tonal { background: ${DARK.tonal} !important; color: ${DARK.onTonal} !important; }
    .warning { background: ${DARK.warning} !important; color: ${DARK.onWarning} !important; }
    .button { background: ${DARK.primary} !important; color: ${DARK.onPrimary} !important; }
  }
</style>`);

const STYLES = {
  ground: `padding: 24px 12px; background: ${LIGHT.background}; color: ${LIGHT.text}; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; overflow-wrap: anywhere`,
  brand: `margin: 0 0 16px 24px; color: ${LIGHT.primary}; font-size: 22px; font-weight: 700; letter-spacing: -0.4px`,
  card: `padding: 24px; border-radius: 20px; background: ${LIGHT.card}`,
  title: 'margin: 0 0 8px; font-size: 24px; line-height: 1.25; letter-spacing: -0.4px',
  button: `display: inline-block; padding: 14px 28px; border-radius: 28px; background: ${LIGHT.primary}; color: ${LIGHT.onPrimary}; font-weight: 600; text-decoration: none`,
  note: `margin: 16px 0 0; color: ${LIGHT.muted}; font-size: 14px`,
};

/** A mail's HTML part: `body` under the heading `title`, on Shiftreel's card. */
export function renderMail({ title, body }: { title: string; body: Html }): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        ${DARK_STYLES}
      </head>
      <body style="margin: 0; background: ${LIGHT.background}">
        <div class="ground" role="main" style="${STYLES.ground}">
          <div style="max-width: 560px; margin: 0 auto">
            <p class="brand" style="${STYLES.brand}">Shiftreel</p>
            <div class="card" style="${STYLES.card}">
              <h1 style="${STYLES.title}">${title}</h1>
              ${body}
            </div>
          </div>
        </div>
      </body>
    </html>`.markup;
}

export function mailButton(label: string, url: string): Html {
  return html`<a class="button" href="${url}" style="${STYLES.button}">${label}</a>`;
}

/** Small print. */
export function mailNote(text: string): Html {
  return html`<p class="muted" style="${STYLES.note}">${text}</p>`;
}
