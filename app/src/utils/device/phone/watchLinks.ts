import { APP_SCHEME, type Day, isDay, SIGN_IN_PATH } from '@shiftreel/core';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';

export const SIGN_IN_LINK = `${APP_SCHEME}://${SIGN_IN_PATH}`;
const DAY_LINK = `${APP_SCHEME}://day/`;
// expo-share-intent crashes on a link of this kind that has no fragment.
const SHARE_LINK = new RegExp(`^${APP_SCHEME}://dataUrl=.+#(media|file)$`);

export const linkToDay = (date: Day): string => DAY_LINK + date;

export function dayInLink(link: string): Day | null {
  const date = link.slice(DAY_LINK.length);
  return link.startsWith(DAY_LINK) && isDay(date) ? date : null;
}

interface LinkListeners {
  onSignIn: (link: string) => void;
  onShare: (link: string) => void;
  onDay: (date: Day) => void;
}

/**
 * Reports each link once. React Native announces none that creates the Android activity while JavaScript already
 * runs, or that comes while it starts. expo-linking keeps those, so it is asked at every sign of a new one.
 */
export function watchLinks({ onSignIn, onShare, onDay }: LinkListeners): void {
  function takeLink(): void {
    const link = getLinkingURL();
    if (!link) return;
    clearInitialURL();
    const date = dayInLink(link);
    if (date) onDay(date);
    else if (link.startsWith(SIGN_IN_LINK)) onSignIn(link);
    else if (SHARE_LINK.test(link)) onShare(link);
  }

  addEventListener('url', takeLink);
  AppState.addEventListener('change', takeLink);
  takeLink();
}
