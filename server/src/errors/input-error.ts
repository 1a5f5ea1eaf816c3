/** A fault in what an admin gave: a setting, an argument or a file. It is shown as it is, with no stack. */
export class InputError extends Error {
  constructor(summary: string, faults: readonly string[] = []) {
    super([summary, ...faults].join('\n  '));
  }
}
