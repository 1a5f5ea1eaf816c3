import { ApiError } from '../../app/src/utils/api/ApiError.ts';
import type { Backend, Credentials } from '../../app/src/utils/api/Backend.ts';
import { AuthStandIn } from './AuthStandIn.ts';
import { Link } from './Link.ts';
import { PlatformStandIn } from './PlatformStandIn.ts';
import { type ReadFile, UploadStandIn } from './UploadStandIn.ts';

const NOBODY = { userId: '', platformToken: '', expiresAt: '', reportEnabled: false, displayName: '' };

/** The whole platform in memory, to hand to `createServices`. `auth.sessions.clear()` brings on a 401. */
export class BackendStandIn implements Backend {
  readonly link = new Link();
  readonly auth = new AuthStandIn();
  readonly uploads: UploadStandIn;
  readonly platform: PlatformStandIn;

  constructor(readFile: ReadFile) {
    this.uploads = new UploadStandIn(readFile);
    this.platform = new PlatformStandIn(this.uploads);
  }

  signedInAs = ({ token, onRejected }: Credentials) => {
    const session = this.auth.sessions.get(token) ?? NOBODY;
    const carry: Link['carry'] = async (...call) => {
      await Promise.resolve();
      if (this.link.isDown || this.auth.sessions.has(token)) return this.link.carry(...call);
      onRejected?.();
      throw new ApiError('unauthorized');
    };
    return {
      platform: this.platform.apiFor(session, carry),
      uploads: this.uploads.apiFor(session.userId, carry),
    };
  };
}
