import type { StoreApi } from 'zustand/vanilla';

/** A value that changes by itself. Any zustand store is one, so `useStore` can follow it. */
export type Watchable<Value> = Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;

export type Unsubscribe = () => void;
