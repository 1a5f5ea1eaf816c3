import { createContext, use } from 'react';
import type { StoreApi } from 'zustand/vanilla';

export interface Notice {
  text: string;
  undo?: () => void;
}

/** The one brief message that is on show, if any. It outlasts the page that raised it. */
export type NoticeStore = StoreApi<{ notice: Notice | null }>;

export const NoticeContext = createContext<NoticeStore | null>(null);

export function useNotices(): NoticeStore {
  const notices = use(NoticeContext);
  if (!notices) throw new Error('useNotices needs a NoticeContext above it');
  return notices;
}
