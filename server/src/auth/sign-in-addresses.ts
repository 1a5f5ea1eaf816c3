import { APP_SCHEME, type Client, SIGN_IN_PATH } from '@shiftreel/core';

export const SIGN_IN_ROUTE = '/auth/messenger';

/** The path of one of the server's own sign-in pages. */
export function pagePath(
  step: '' | '/code' | '/open' | '/confirm',
  query: Record<string, string | undefined>,
): string {
  const given = Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return `${SIGN_IN_ROUTE}${step}?${new URLSearchParams(given).toString()}`;
}

export const CANCELLED = { error: 'cancelled' };

/** Where sign-in ends. No request can name it, so a code never goes to another site. */
export function appUrl(
  publicUrl: string,
  client: Client,
  outcome: { code: string } | typeof CANCELLED,
): string {
  const base = client === 'phone' ? `${APP_SCHEME}://` : `${publicUrl}/`;
  return `${base}${SIGN_IN_PATH}?${new URLSearchParams(outcome).toString()}`;
}
