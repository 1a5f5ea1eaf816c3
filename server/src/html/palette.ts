/** The app's default Material 3 colours, for the server's pages and mails. */
export const LIGHT = {
  background: '#f1f6f4',
  card: '#ffffff',
  text: '#191c1b',
  muted: '#4a5553',
  outline: '#6f7977',
  divider: '#dae5e1',
  primary: '#006a60',
  onPrimary: '#ffffff',
  tonal: '#cfe6e1',
  onTonal: '#05201c',
  warning: '#ffe2ab',
  onWarning: '#3f2e00',
  error: '#ba1a1a',
};

export const DARK: typeof LIGHT = {
  background: '#0e1513',
  card: '#1b2321',
  text: '#dee4e1',
  muted: '#b4c0bd',
  outline: '#899390',
  divider: '#333e3b',
  primary: '#82d5c8',
  onPrimary: '#003731',
  tonal: '#334b47',
  onTonal: '#cce8e2',
  warning: '#574213',
  onWarning: '#ffe2ab',
  error: '#ffb4ab',
};
