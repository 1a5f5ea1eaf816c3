import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import Provider from 'oidc-provider';

import { reservePort } from '../../../test/support/reservePort.ts';

const SIGNING_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });

export const CLIENT = { MESSENGER_CLIENT_ID: 'shiftreel', MESSENGER_CLIENT_SECRET: 'messenger-secret' };

/** A real OpenID provider on loopback. `listen` starts it, once its client's address is known. */
export async function createIdentityProvider() {
  const port = await reservePort();
  const issuer = `http://127.0.0.1:${port}`;
  const http = createServer();
  let person: { sub: string } | null;

  async function decide(provider, request, response) {
    if (!person) return { error: 'access_denied' };
    const { params } = await provider.interactionDetails(request, response);
    const grant = new provider.Grant({ accountId: person.sub, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    return { login: { accountId: person.sub }, consent: { grantId: await grant.save() } };
  }

  async function listen(callbackUrl: string) {
    const provider = new Provider(issuer, {
      clients: [
        {
          client_id: CLIENT.MESSENGER_CLIENT_ID,
          client_secret: CLIENT.MESSENGER_CLIENT_SECRET,
          redirect_uris: [callbackUrl],
        },
      ],
      jwks: { keys: [SIGNING_KEY] },
      pkce: { required: () => true },
      claims: { openid: ['sub', 'https://slack.com/team_id'], profile: ['id'] },
      features: { devInteractions: { enabled: false }, userinfo: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_, accountId) => ({ accountId, claims: () => person }),
    });
    const handle = provider.callback();
    http.on('request', async (request, response) => {
      if (!request.url.startsWith('/interaction/')) return handle(request, response);
      await provider.interactionFinished(request, response, await decide(provider, request, response));
    });
    await once(http.listen(port, '127.0.0.1'), 'listening');
  }

  /** Goes through the provider's pages as the person with `claims`, or cancels there. Gives the way back. */
  async function visit(url: string, claims: typeof person) {
    person = claims;
    const cookies = [];
    while (url.startsWith(issuer)) {
      const { headers } = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
      cookies.unshift(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
      if (!headers.has('location')) throw new Error(`The provider refused ${url}`);
      url = new URL(headers.get('location'), issuer).href;
    }
    return new URL(url);
  }

  return { issuer, listen, visit, stop: () => http.close() };
}
