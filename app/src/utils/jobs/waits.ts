import type { ApiError } from '../api/ApiError';

/** What a job waits for, in words for the screen and the notification. */
export interface Wait {
  title: string;
  detail: string;
}

export const WAITS = {
  offline: { title: 'Waiting for a connection', detail: "Carries on by itself when you're back online" },
  wifi: { title: 'Waiting for Wi-Fi', detail: 'Uploads are set to Wi-Fi only' },
  encoder: { title: 'Waiting for another video', detail: 'Videos are compressed one at a time' },
  screen: { title: 'Waiting for you', detail: 'Keep Shiftreel open while it compresses' },
  otherWindow: { title: 'Running in another tab', detail: 'Carries on here if you close that tab' },
} satisfies Record<string, Wait>;

export function waitAfter(error: ApiError): Wait {
  return {
    title: error.fault === 'unavailable' ? 'Waiting for the server' : WAITS.offline.title,
    detail: error.message,
  };
}
