import { HttpStatus, Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { StartSignIn } from '@shiftreel/core';
import { startSignInSchema } from '@shiftreel/core/wire';

import { Refusal } from '../../errors/refusal.ts';
import { MailSender } from '../../mail/mail-sender.ts';
import { Queue } from '../../queue/queue.ts';
import type { Task } from '../../queue/task.ts';
import { Settings } from '../../settings/settings.ts';
import { readAccount, readEmail } from '../../users/account.ts';
import { UserService } from '../../users/user.service.ts';
import { RateLimiter } from '../limits/rate-limiter.ts';
import { SIGN_IN_LIMITS } from '../limits/sign-in-limits.ts';
import { pagePath } from '../sign-in-addresses.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import { codeMail, codeSms } from './code-messages.ts';
import { CodeService } from './code.service.ts';

const SEND_CODE: Task<StartSignIn> = { name: 'send-sign-in-code', payload: startSignInSchema };

/** Somebody is waiting: go before other jobs, and give up after about a minute and a half. */
const URGENT = { priority: -1, maxAttempts: 5 };

/**
 * A job looks the account up and makes the code. So the reply cannot tell who has an account, not even by
 * its timing, and no code is ever in a payload.
 */
@Injectable()
export class CodeSender implements OnModuleInit {
  constructor(
    private readonly codes: CodeService,
    private readonly users: UserService,
    private readonly limiter: RateLimiter,
    private readonly queue: Queue,
    private readonly settings: Settings,
    private readonly mail: MailSender,
    @Inject(SmsSender) private readonly sms: SmsSender | null,
  ) {}

  onModuleInit(): void {
    this.queue.handle(SEND_CODE, (start) =>
      readEmail(start.account) ? this.sendMail(start) : this.sendSms(start),
    );
  }

  /** Gives the account as it was understood. */
  async request(start: StartSignIn, network: string): Promise<string> {
    const account = this.reachableAccount(start.account);
    await this.limiter.spend(SIGN_IN_LIMITS.codes(network));
    await this.limiter.spend(SIGN_IN_LIMITS.codesForAccount(network, account));
    await this.queue.add(SEND_CODE, { ...start, account }, URGENT);
    return account;
  }

  private reachableAccount(typed: string): string {
    const account = readAccount(typed);
    if (account?.kind === 'email' || (account?.kind === 'phone' && this.sms)) return account.name;
    const message = this.sms
      ? 'Enter an e-mail address, or a phone number that starts with + and the country code'
      : 'Enter an e-mail address, like name@example.com. This server sends no text messages.';
    throw new Refusal(HttpStatus.BAD_REQUEST, 'invalid_account', message);
  }

  /** A stranger gets a code too, so that a newcomer learns that they are not linked yet. */
  private async sendMail(start: StartSignIn): Promise<void> {
    const user = await this.users.findLinked(start.account);
    if (!user && !(await this.limiter.trySpend(SIGN_IN_LIMITS.mailsToStrangers()))) return;
    const { code, link } = await this.issue(start);
    await this.mail.send(codeMail(start.account, code, link));
  }

  private async sendSms(start: StartSignIn): Promise<void> {
    if (!this.sms || !(await this.users.findLinked(start.account))) return;
    const { code, link } = await this.issue(start);
    await this.sms.send(codeSms(start.account, code, link));
  }

  private async issue({ account, client, challenge }: StartSignIn): Promise<{ code: string; link: string }> {
    const code = await this.codes.issue(account, challenge);
    return { code, link: this.settings.publicUrl + pagePath('/open', { client, code }) };
  }
}
