import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Exchange } from '@shiftreel/core';
import { IsNull, LessThan, MoreThan, Repository } from 'typeorm';

import { Refusal } from '../../errors/refusal.ts';
import { sha256 } from '../../secrets/secrets.ts';
import { RateLimiter } from '../limits/rate-limiter.ts';
import { SIGN_IN_LIMITS } from '../limits/sign-in-limits.ts';
import { SignInCode } from './code.entity.ts';
import { CODE_MINUTES, newCode, readCode } from './code.ts';

@Injectable()
export class CodeService {
  constructor(
    @InjectRepository(SignInCode) private readonly codes: Repository<SignInCode>,
    private readonly limiter: RateLimiter,
  ) {}

  async issue(account: string, challenge: string | undefined): Promise<string> {
    const code = newCode();
    const expiresAt = new Date(Date.now() + CODE_MINUTES * 60_000);
    await this.codes.insert({ codeHash: sha256(code), account, challenge, expiresAt });
    return code;
  }

  /** Refuses a code that would not work, and leaves a good one unspent. */
  async check(typed: string, challenge: string | undefined, network: string): Promise<SignInCode> {
    await this.limiter.refuseIfSpent(SIGN_IN_LIMITS.wrongCodes(network));
    const found = await this.codes.findOneBy({
      codeHash: sha256(readCode(typed) ?? ''),
      challenge: challenge ?? IsNull(),
      expiresAt: MoreThan(new Date()),
    });
    return found ?? this.refuse(network);
  }

  /** Uses the code up and gives the account that it proves. */
  async spend({ code, verifier }: Exchange, network: string): Promise<string> {
    const challenge = verifier === undefined ? undefined : sha256(verifier);
    const { codeHash, account } = await this.check(code, challenge, network);
    // Of requests that race, only one deletes the row.
    const { affected } = await this.codes.delete({ codeHash });
    return affected ? account : this.refuse(network);
  }

  async forgetExpired(): Promise<void> {
    await this.codes.delete({ expiresAt: LessThan(new Date()) });
  }

  private async refuse(network: string): Promise<never> {
    await this.limiter.spend(SIGN_IN_LIMITS.wrongCodes(network));
    throw new Refusal(HttpStatus.UNAUTHORIZED, 'wrong_code', 'That code is wrong, used or expired');
  }
}
