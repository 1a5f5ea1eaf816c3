import type { Inbox } from './inbox.ts';

type HeaderValues = Record<string, string>;
export type ApiClient = ReturnType<typeof apiClient>;

/** Calls the server. Bytes and forms are sent as they are, any other body as JSON. Redirects are not followed. */
export function apiClient(baseUrl: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, headers: HeaderValues = {}) {
    const isJson = body !== undefined && !(body instanceof Uint8Array || body instanceof URLSearchParams);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const hasJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: hasJson ? JSON.parse(text) : text,
    };
  }

  return {
    token,
    request,
    get: (path: string, headers?: HeaderValues) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: HeaderValues) => request('POST', path, body, headers),
  };
}

export const codeIn = (text: string) => /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(text)?.[0];

/** Signs in as any client would, by the code mailed to `account`. */
export async function sessionByMail(baseUrl: string, inbox: Inbox, account: string) {
  const nobody = apiClient(baseUrl);
  await nobody.post('/auth/messenger/start', { account });
  const code = codeIn((await inbox.next(account)).text);
  const { status, body } = await nobody.post('/auth/messenger/exchange', { code });
  if (status !== 200) throw new Error(`Could not sign in as ${account}: ${body.message}`);
  return body;
}

export async function signInByMail(baseUrl: string, inbox: Inbox, account: string) {
  return apiClient(baseUrl, (await sessionByMail(baseUrl, inbox, account)).platformToken);
}
