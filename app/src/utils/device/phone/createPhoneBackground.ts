import { Turnstile } from '../../async/Turnstile';
import type { Background } from '../Background';
import type { Watchable } from '../Watchable';
import { allowNotifications } from './notifications';
import { onWake } from './onWake';
import type { System } from './System';
import { unlessAborted } from './unlessAborted';

export function createPhoneBackground(
  system: System,
  onScreen: Watchable<boolean>,
  onAction: Background['onAction'],
): Background {
  const turnstiles: Partial<Record<string, Turnstile>> = {};
  let asked = false;
  return {
    onAction,
    onWake,
    async wait(ms, signal) {
      await Promise.allSettled([unlessAborted(system.delay(ms), signal)]);
    },
    show(activity) {
      system.show(activity);
      // The question makes sense once there is progress to show. The job runs whatever the answer.
      if (activity && onScreen.getState() && !asked) {
        asked = true;
        void allowNotifications();
      }
    },
    exclusively: (name, signal, work) => (turnstiles[name] ??= new Turnstile()).pass(signal, work),
  };
}
