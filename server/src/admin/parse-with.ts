import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads an argument by the rules of a CSV cell. */
export function parseWith<Value>(cell: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const parsed = cell.safeParse(text);
    if (parsed.success) return parsed.data;
    throw new InvalidArgumentError(parsed.error.issues.map(({ message }) => `It ${message}.`).join(' '));
  };
}
