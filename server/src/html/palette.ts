/** The app's default Material 3 colours, for the server's pages and mails. */
export const LIGHT = {
  background: '#f2f4f2',
  card: '#ffffff',
  text: '#191c1b',
  muted: '#4c5452',
  outline: '#6f7977',
  divider: '#dae5e1',
  primary: '#006a60',
  onPrimary: '#ffffff',
  tonal: '#cfe6e1',
  onTonal: '#05201c',
  warning: '#ffe2ab',
  onWarning: '#3f2e00',
  error: '#ab342c',
};

export const DARK: typeof LIGHT = {
  background: '#101413',
  card: '#1f2221',
  text: '#e6e9e7',
  muted: '#b5bdbb',
  outline: '#899390',
  divider: '#333e3b',
  primary: '#84d5c8',
  onPrimary: '#002b27',
  tonal: '#334b47',
  onTonal: '#cce8e2',
  warning: '#574213',
  onWarning: '#ffe2ab',
  error: '#ffb4ab',
};
