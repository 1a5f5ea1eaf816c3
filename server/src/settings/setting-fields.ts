import { resolve } from 'node:path';

import type { Weekday } from '@shiftreel/core';
import { z } from 'zod';

export const text = z.string('is required');

export const url = (protocol: RegExp, example: string): z.ZodType<string, string> =>
  text.refine(
    (value) => protocol.test(URL.parse(value)?.protocol ?? '') && value.includes('://'),
    `must be an address like ${example}`,
  );

export const httpUrl = (example: string): z.ZodType<string, string> => url(/^https?:$/, example);

const isLocalhost = ({ hostname }: URL): boolean => ['localhost', '127.0.0.1', '[::1]'].includes(hostname);

/** An address that secrets travel to. */
export const secureUrl = (example: string): z.ZodType<URL, string> =>
  httpUrl(example)
    .transform((value) => new URL(value))
    .pipe(
      z
        .instanceof(URL)
        .refine((value) => value.protocol === 'https:' || isLocalhost(value), 'must use https off localhost'),
    );

export const wholeNumber = (min: number, max: number): z.ZodType<number, string> =>
  text
    .transform(Number)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `must be a whole number from ${min} to ${max}`,
    );

export const directory = text.transform((path) => resolve(path));

const list = text.transform((value) =>
  value
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean),
);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

export const proxies = list
  .transform((entries) => entries.filter((entry) => entry !== 'none'))
  .refine(
    (entries) => entries.every((entry) => proxy.safeParse(entry).success),
    'must list addresses or ranges like 10.0.0.0/8, or be loopback, uniquelocal or none',
  );

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** 0 for a word that names no day. */
const readWeekday = (word: string): Weekday =>
  WEEKDAYS.findIndex((name, index) => [name, name.slice(0, 3), String(index + 1)].includes(word)) + 1;

/** One day, or a span that may run over the week's end, as sun-thu does. */
function readSpan(span: string): Weekday[] {
  const [first = 0, last = first] = span.split('-').map(readWeekday);
  if (!first || !last) return [0];
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first - 1 + step) % 7) + 1);
}

export const weekdays = text
  .transform((value) => value.replace(/ ?\p{Pd} ?/gu, '-'))
  .pipe(list)
  .transform((spans) => [...new Set(spans.flatMap(readSpan))].sort())
  .refine((days) => days.length > 0 && !days.includes(0), 'must list days like mon-fri or mon,tue,thu');
