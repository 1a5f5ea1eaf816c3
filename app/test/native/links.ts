import { bringToFront, isAndroid, minimize } from './lifecycle';
import { nativeEvents, phoneState, processState } from './state';

export const linkingEvents = nativeEvents();
export const browser = phoneState(() => ({ page: null as string | null }));
const app = processState(() => ({ link: null as string | null, closeSheet: null }));

export const ExpoLinking = {
  ...nativeEvents(),
  getLinkingURL: () => app.link,
  clearInitialURL: () => void (app.link = null),
};

/** React Native does not announce a link that creates the Android activity. */
export function openLink(url: string, { announced = true } = {}) {
  app.link = url;
  if (isAndroid) browser.page = null;
  if (announced) linkingEvents.emit('url', { url });
  bringToFront();
}

function closeSheet(result: object) {
  browser.page = null;
  app.closeSheet?.(result);
}

export const ExpoWebBrowser = isAndroid
  ? {
      async openBrowserAsync(url: string) {
        browser.page = url;
        minimize();
        return { type: 'opened' };
      },
    }
  : {
      openAuthSessionAsync(url: string) {
        browser.page = url;
        return new Promise((resolve) => (app.closeSheet = resolve));
      },
      dismissAuthSession: async () => closeSheet({ type: 'dismiss' }),
    };

/** The page sends the user back to the app. The iOS sheet reports that itself, and opens no link. */
export function redirectBrowser(url: string) {
  if (isAndroid) openLink(url);
  else closeSheet({ type: 'success', url });
}
