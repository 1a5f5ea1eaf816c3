export const SIGN_IN_STYLES = `
  label { display: block; margin-bottom: 0.375rem; font-size: 0.875rem; font-weight: 600; }
  input {
    width: 100%; min-height: 3.5rem; padding: 0 1rem; border: 1px solid var(--outline); border-radius: 0.875rem;
    background: var(--card); color: inherit; font: inherit;
  }
  input::placeholder { color: var(--outline); }
  input:focus-visible { outline-width: 2px; outline-offset: -1px; }
  input[aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }
  form { margin-top: 0.5rem; }
  strong { color: var(--text); font-weight: 600; }

  .code { font: 600 1.375rem/1.2 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 0.12em; text-align: center; text-transform: uppercase; }
  .error { margin-top: 0.375rem; color: var(--error); font-size: 0.875rem; }
  .notice { padding: 0.875rem 1rem; border-radius: 0.875rem; background: var(--warning); color: var(--onWarning); }
  .or { display: flex; align-items: center; gap: 0.75rem; font-size: 0.875rem; }
  .or::before, .or::after { content: ''; flex: 1; border-top: 1px solid var(--divider); }
  .ways-out { display: flex; flex-wrap: wrap; justify-content: center; }
  .ways-out .button { padding-inline: 1rem; }
`;
