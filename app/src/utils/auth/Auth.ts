import { createStore } from 'zustand/vanilla';

import type { AuthApi } from '../api/Backend';
import type { Device } from '../device/Device';
import { challengeFor, newVerifier } from './pkce';
import type { SessionStore } from './SessionStore';
import { FOREIGN_LINK, SESSION_ENDED, type SignInProblem, signInProblemFor } from './SignInProblem';

const VERIFIER_KEY = 'sign-in-verifier';

export interface SignInState {
  busy: boolean;
  problem: SignInProblem | null;
}

/** Signing in through the confirmation page, and the two ways in which a session ends. */
export class Auth {
  readonly state = createStore<SignInState>(() => ({ busy: false, problem: null }));
  private readonly seenCodes = new Set<string>();
  private failedCode: string | null = null;

  constructor(
    private readonly device: Device,
    private readonly api: AuthApi,
    private readonly sessions: SessionStore,
  ) {
    device.signIn.onCode((code) => {
      if (this.seenCodes.has(code)) return;
      this.seenCodes.add(code);
      void this.exchange(code);
    });
  }

  async signIn(): Promise<void> {
    this.begin();
    try {
      // One verifier serves every try, so a link mailed for an earlier one still works.
      const verifier = (await this.device.secrets.get(VERIFIER_KEY)) ?? newVerifier(this.device);
      await this.device.secrets.set(VERIFIER_KEY, verifier);
      const page = await this.api.confirmationPage(await challengeFor(this.device, verifier));
      this.state.setState({ busy: false });
      await this.device.signIn.open(page);
    } catch (error) {
      this.fail(error, null);
    }
  }

  /** Repeats the step that failed, so that a confirmed code is not lost to a bad connection. */
  retry(): Promise<void> {
    return this.failedCode ? this.exchange(this.failedCode) : this.signIn();
  }

  async signOut(): Promise<void> {
    const session = this.sessions.current.getState();
    await this.sessions.clear();
    // Signing out must work offline. The only copy of the token is gone either way.
    if (session) await this.api.signOut(session.platformToken).catch(() => undefined);
  }

  /** A late refusal of an earlier session's token leaves the current session alone. */
  async dropRejected(token: string): Promise<void> {
    if (this.sessions.current.getState()?.platformToken !== token) return;
    this.state.setState({ problem: SESSION_ENDED });
    await this.sessions.clear();
  }

  private async exchange(code: string): Promise<void> {
    this.begin();
    try {
      const verifier = await this.device.secrets.get(VERIFIER_KEY);
      if (!verifier) {
        await this.turnDownForeignLink();
        return;
      }
      await this.sessions.save(await this.api.exchange({ code, verifier }));
      await this.device.secrets.remove(VERIFIER_KEY);
      this.state.setState({ busy: false });
    } catch (error) {
      this.fail(error, code);
    }
  }

  /** This device never asked to sign in, so the link may be somebody else's. */
  private async turnDownForeignLink(): Promise<void> {
    await this.sessions.loaded;
    this.state.setState({ busy: false, problem: this.sessions.current.getState() ? null : FOREIGN_LINK });
  }

  private begin(): void {
    this.state.setState({ busy: true, problem: null });
  }

  private fail(error: unknown, code: string | null): void {
    this.failedCode = code;
    this.state.setState({ busy: false, problem: signInProblemFor(error) });
  }
}
