import { ApiError, type ApiFault } from '../../app/src/utils/api/ApiError.ts';
import { onAbort } from '../../app/src/utils/async/onAbort.ts';

export type LinkFault =
  /** Half of the body arrives, then the connection closes. */
  | 'cut'
  /** Half of the body arrives, then nothing more is heard. */
  | 'halfOpen'
  | 'loseReply'
  | ApiFault;

/** The network between the app and a stand-in. */
export class Link {
  isDown = false;
  /** The name of each call so far. */
  readonly calls: string[] = [];
  private planned: { call?: string; fault: LinkFault }[] = [];

  /** Spoils the next call of that name, or the next of any. */
  failNext(fault: LinkFault, call?: string) {
    this.planned.push({ call, fault });
  }

  heal() {
    this.isDown = false;
    this.planned = [];
  }

  /** `handlePart` is for a call whose body counts even when only part of it arrives. */
  async carry<Result>(
    call: string,
    handle: () => Result,
    partial?: { signal: AbortSignal; handlePart(): void },
  ) {
    this.calls.push(call);
    if (this.isDown || partial?.signal.aborted) throw new ApiError('unreachable');
    const plan = this.planned.find((candidate) => (candidate.call ?? call) === call);
    if (!plan) return handle();
    this.planned = this.planned.filter((other) => other !== plan);

    const { fault } = plan;
    if (fault === 'loseReply') handle();
    else if (fault === 'cut' || fault === 'halfOpen') partial?.handlePart();
    else throw new ApiError(fault);
    if (fault === 'halfOpen' && partial)
      await new Promise<void>((resolve) => onAbort(partial.signal, resolve));
    throw new ApiError('unreachable');
  }
}
