const untilTestEnds: (() => void)[] = [];
const untilProcessDies: (() => void)[] = [];

function kept<State extends object>(resets: (() => void)[], initial: () => State) {
  const state = initial();
  resets.push(() => Object.assign(state, initial()));
  return state;
}

/** State of the phone, which outlives the app's process. */
export const phoneState = <State extends object>(initial: () => State) => kept(untilTestEnds, initial);

export const processState = <State extends object>(initial: () => State) => kept(untilProcessDies, initial);

/** Drops every native listener and timer. The old JavaScript hears nothing more, and so does nothing more. */
export function killProcess() {
  jest.clearAllTimers();
  for (const reset of untilProcessDies) reset();
}

export function resetPhone() {
  killProcess();
  for (const reset of untilTestEnds) reset();
}

/** The event half of a native module. */
export function nativeEvents() {
  const state = processState(() => ({ listeners: new Set<{ name: string; listener: (event) => void }>() }));
  return {
    __expo_module_name__: 'faked',
    addListener(name: string, listener) {
      const entry = { name, listener };
      state.listeners.add(entry);
      return { remove: () => state.listeners.delete(entry) };
    },
    emit(name: string, event) {
      for (const entry of [...state.listeners]) if (entry.name === name) entry.listener(event);
    },
  };
}
