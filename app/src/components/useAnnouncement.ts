import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the text when it appears. A browser does that by the element's role. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
