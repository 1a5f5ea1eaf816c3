import { DARK, LIGHT } from './palette.ts';

const variables = (palette: typeof LIGHT): string =>
  Object.entries(palette)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(' ');

export const PAGE_STYLES = `
  :root { color-scheme: light dark; ${variables(LIGHT)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }

  * { box-sizing: border-box; margin: 0; }
  :focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
  body {
    max-width: 28rem; margin: 0 auto; padding: clamp(1.5rem, 6vh, 5rem) 1rem 2rem;
    background: var(--background); color: var(--text); overflow-wrap: anywhere;
    font: 1rem/1.5 'Inter Variable', system-ui, sans-serif;
  }
  body.wide { max-width: 72rem; padding-top: 1.5rem; }
  main, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; }
  h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
  h2 { font-size: 1.125rem; }
  a { color: var(--primary); }

  .brand { display: flex; align-items: center; gap: 0.75rem; margin-bottom: 2rem; font-size: 1.375rem; font-weight: 700; letter-spacing: -0.02em; }
  .brand span { display: grid; flex: none; width: 3rem; height: 3rem; padding: 0.5rem; border-radius: 0.875rem; background: var(--primary); color: var(--onPrimary); }
  .card { padding: 1.25rem; border-radius: 1.25rem; background: var(--card); }
  .muted { color: var(--muted); }
  .badge { display: inline-block; padding: 0.25rem 0.75rem; border-radius: 1rem; background: var(--tonal); color: var(--onTonal); font-size: 0.8125rem; font-weight: 600; }
  .badge.warning { background: var(--warning); color: var(--onWarning); }

  .button {
    display: inline-flex; align-items: center; justify-content: center; min-height: 3.25rem; padding: 0.5rem 1.5rem;
    border: 0; border-radius: 1.75rem; background: var(--primary); color: var(--onPrimary);
    font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
  }
  .button.tonal { background: var(--tonal); color: var(--onTonal); }
  .button.plain { min-height: 3rem; background: none; color: var(--primary); }
  .button:hover { box-shadow: inset 0 0 0 4rem color-mix(in srgb, currentColor 8%, transparent); }
  .button:active { box-shadow: inset 0 0 0 4rem color-mix(in srgb, currentColor 16%, transparent); }
`;
