import { z } from 'zod';

/** A cell that `read` understands, or a fault that quotes it and says what was `expected`. */
export function cell<Value>(
  read: (text: string) => Value | null,
  expected: string,
): z.ZodType<Value, string> {
  return z.string('is missing: the file has no such column').transform((text, context) => {
    const value = read(text.trim());
    if (value !== null) return value;
    context.addIssue(
      `must be ${expected}, but is ${text.trim() ? JSON.stringify(text.slice(0, 80)) : 'empty'}`,
    );
    // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- how a zod transform fails
    return z.NEVER;
  });
}

export function lineCell(maxLength: number): z.ZodType<string, string> {
  return cell((text) => {
    const line = text
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    return line && line.length <= maxLength ? line : null;
  }, `1 to ${maxLength} characters`);
}

export const yesNoCell = cell((text) => {
  if (/^(y|yes|t|true|on|1|1[.,]0+)$/i.test(text)) return true;
  return /^(n|no|f|false|off|0|0[.,]0+)$/i.test(text) ? false : null;
}, 'yes or no');

export function listCell(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item))
    .transform((items) => [...new Set(items)]);
}
