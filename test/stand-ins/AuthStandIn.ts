import { NOT_LINKED_MESSAGE, type Session } from '@shiftreel/core';

import { ApiError } from '../../app/src/utils/api/ApiError.ts';
import type { AuthApi } from '../../app/src/utils/api/Backend.ts';

/** Signs in whoever the code names, up to an optional `#`. It can be set to answer 401 or 403, or to time out. */
export class AuthStandIn implements AuthApi {
  failure: 401 | 403 | 'timeout' | null = null;
  reportEnabled = true;
  readonly exchanges: { code: string; verifier?: string }[] = [];
  readonly sessions = new Map<string, Session>();

  confirmationPage = async (challenge: string) => {
    if (this.failure === 'timeout') throw new ApiError('unreachable');
    return `https://platform.example/auth/messenger?challenge=${challenge}`;
  };

  exchange: AuthApi['exchange'] = async (exchange) => {
    this.exchanges.push(exchange);
    if (this.failure === 'timeout') throw new ApiError('unreachable');
    if (this.failure === 401) throw new ApiError('unauthorized', 'That code is wrong or has expired');
    if (this.failure === 403) {
      const body = { code: 'not_linked', message: NOT_LINKED_MESSAGE, account: exchange.code };
      throw new ApiError('refused', body.message, body);
    }
    const session = {
      userId: exchange.code.split('#')[0],
      platformToken: `token-${this.exchanges.length}`,
      expiresAt: new Date(Date.now() + 30 * 86_400_000).toISOString(),
      reportEnabled: this.reportEnabled,
      displayName: 'Test Employee',
    };
    this.sessions.set(session.platformToken, session);
    return session;
  };

  signOut = async (token: string) => {
    this.sessions.delete(token);
  };
}
