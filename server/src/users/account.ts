import { z } from 'zod';

/** What names a person's messenger account, in the one spelling under which it is stored. */
interface Account {
  kind: 'email' | 'phone' | 'provider';
  name: string;
}

// zod's own pattern refuses real addresses, such as r&d@example.com. A domain without a dot is a typo.
const emailSchema = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./).max(254);

export function readEmail(text: string): string | null {
  const email = text
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
  return emailSchema.safeParse(email).success ? email : null;
}

/** The country code must be marked as one: a guess could send someone's code to a stranger abroad. */
function readPhone(text: string): string | null {
  const phone = text
    .replace('(0)', '')
    // Contact apps wrap a copied number in invisible direction marks, and spreadsheets put an apostrophe before it.
    .replace(/[\s\p{Pd}\p{Cf}()./']/gu, '')
    .replace(/^(tel:)?(00|\+)/, '+');
  return /^\+[1-9]\d{6,14}$/.test(phone) ? phone : null;
}

export function readAccount(text: string): Account | null {
  const email = readEmail(text);
  if (email) return { kind: 'email', name: email };
  const phone = readPhone(text);
  if (phone) return { kind: 'phone', name: phone };
  const [, provider, id] = /^([a-z][a-z\d-]*) ?: ?(\S{1,255})$/i.exec(text.trim()) ?? [];
  return provider && id ? { kind: 'provider', name: `${provider.toLowerCase()}:${id}` } : null;
}
