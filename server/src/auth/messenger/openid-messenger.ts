import * as openid from 'openid-client';

import { sha256 } from '../../secrets/secrets.ts';
import type { MessengerSettings } from '../../settings/settings.ts';
import type { Confirmation, Messenger } from './messenger.ts';

/** Where a messenger departs from plain OpenID Connect. */
interface Dialect {
  scope: string;
  idClaim: string;
  returnsNonce: boolean;
  teamClaim?: string;
}

const STANDARD: Dialect = { scope: 'openid', idClaim: 'sub', returnsNonce: true };
const DIALECTS = new Map<string, Dialect>([
  ['telegram', { scope: 'openid profile', idClaim: 'id', returnsNonce: false }],
  ['slack', { ...STANDARD, teamClaim: 'https://slack.com/team_id' }],
]);

export class OpenIdMessenger implements Messenger {
  readonly name: string;
  private readonly dialect: Dialect;
  private configuration?: openid.Configuration;

  constructor(private readonly settings: MessengerSettings) {
    this.name = settings.name;
    this.dialect = DIALECTS.get(settings.provider) ?? STANDARD;
  }

  async confirmationUrl(confirmation: Confirmation): Promise<string> {
    const nonce = this.nonceOf(confirmation);
    return openid.buildAuthorizationUrl(await this.discover(), {
      redirect_uri: confirmation.callbackUrl,
      scope: this.dialect.scope,
      state: confirmation.state,
      code_challenge: sha256(confirmation.verifier),
      code_challenge_method: 'S256',
      ...(nonce && { nonce }),
      ...(this.settings.teamId && { team: this.settings.teamId }),
    }).href;
  }

  async confirmedAccount(query: URLSearchParams, confirmation: Confirmation): Promise<string | null> {
    if (query.get('error') === 'access_denied') return null;
    const tokens = await openid.authorizationCodeGrant(
      await this.discover(),
      new URL(`${confirmation.callbackUrl}?${query.toString()}`),
      {
        expectedState: confirmation.state,
        expectedNonce: this.nonceOf(confirmation),
        pkceCodeVerifier: confirmation.verifier,
        idTokenExpected: true,
      },
    );
    return this.accountIn(tokens.claims() ?? {});
  }

  private accountIn(claims: Partial<openid.IDToken>): string {
    const { idClaim, teamClaim } = this.dialect;
    if (teamClaim && claims[teamClaim] !== this.settings.teamId) {
      throw new Error('The account belongs to another workspace');
    }
    const id = claims[idClaim];
    if (typeof id !== 'string' && typeof id !== 'number')
      throw new Error(`The ID token has no "${idClaim}" claim`);
    return `${this.settings.provider}:${id}`;
  }

  private nonceOf({ verifier }: Confirmation): string | undefined {
    return this.dialect.returnsNonce ? sha256(`nonce ${verifier}`) : undefined;
  }

  /** On first use, so that the server also starts while the messenger is down. */
  private async discover(): Promise<openid.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- marked only to stand out; the settings allow http on localhost alone
    const execute = issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [];
    this.configuration ??= await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      execute,
      timeout: 10,
    });
    return this.configuration;
  }
}
