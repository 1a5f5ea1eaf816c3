export const WATCH_STYLES = `
  [hidden] { display: none !important; }
  body.wide:not(:has(.video + .report)) { max-width: 48rem; }
  h1 { font-size: clamp(1.375rem, 6vw, 1.75rem); }
  hgroup p { margin-top: 0.25rem; }
  .small { font-size: 0.875rem; }
  .notice { display: flex; align-items: baseline; gap: 0.625rem; font-size: 0.9375rem; }
  .notice + .notice { margin-top: -0.5rem; }
  .notice .badge { flex: none; }

  .items { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; align-items: start; }
  @media (min-width: 56rem) {
    .items:has(.video + .report) { grid-template-columns: minmax(0, 3fr) minmax(0, 2fr); }
    .video { position: sticky; top: 1rem; }
  }

  .card.video { padding: 0; overflow: hidden; }
  video { display: block; width: 100%; height: auto; max-height: 65vh; background: black; }
  video:focus-visible { outline-offset: -3px; }
  .caption { display: flex; align-items: center; justify-content: space-between; padding: 0.375rem 0.375rem 0.375rem 1.25rem; }
  .caption .button { flex: none; padding-inline: 0.875rem; }
  .no-picture { display: grid; gap: 0.5rem; justify-items: center; padding: clamp(2rem, 7vw, 5rem) 1.25rem; text-align: center; text-wrap: balance; }
  .no-picture .button { margin-block: 0.75rem 0.25rem; }

  .row { display: flex; justify-content: space-between; gap: 1rem; }
  .hours { flex: none; min-width: 3rem; text-align: right; font-variant-numeric: tabular-nums; }
  .work { white-space: pre-line; }
  .report h3 { margin-top: 0.875rem; padding-top: 0.875rem; border-top: 1px solid var(--divider); font-size: 1rem; font-weight: 600; }
  .report ul { display: grid; gap: 0.5rem; margin-top: 0.375rem; padding: 0; font-size: 0.9375rem; }
`;
