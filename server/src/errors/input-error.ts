/** A fault in what an admin gave: a setting, an argument or a file. It is shown as it is, with no stack. */
export class InputError extends Error {
  constructor(summary: string, faults: readonly string[] = []) {
    super([summary, ...faults].join('\n  '));
  }
}

const MAX_SHOWN_FAULTS = 100;

/** Stops a change before any of it is made. */
export function refuseFaults(faults: readonly string[]): void {
  if (faults.length === 0) return;
  const hidden = faults.length - MAX_SHOWN_FAULTS;
  const shown = hidden > 0 ? [...faults.slice(0, MAX_SHOWN_FAULTS), `… and ${hidden} more`] : faults;
  throw new InputError('Nothing was changed:', shown);
}
