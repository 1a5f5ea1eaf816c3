import type { Background } from '../Background';
import { createTabNotice } from './createTabNotice';

export function createBackground(): Background {
  return {
    wait,
    show: createTabNotice(),
    // A tab has no notification to tap, and nothing wakes it once it is closed.
    onAction: () => () => undefined,
    onWake: () => undefined,
    exclusively: (name, signal, work) => navigator.locks.request(name, { signal }, work),
  };
}

function wait(ms: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    // In a tab hidden for long, a timer set from a timer fires once a minute. A message breaks that chain.
    const { port1: sender, port2: receiver } = new MessageChannel();
    const timer = setTimeout(() => sender.postMessage(null), ms);
    const end = (): void => {
      clearTimeout(timer);
      receiver.close();
      signal.removeEventListener('abort', end);
      resolve();
    };
    receiver.onmessage = end;
    signal.addEventListener('abort', end);
  });
}
