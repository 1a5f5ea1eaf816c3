import { Inject, Injectable } from '@nestjs/common';
import type { Client } from '@shiftreel/core';

import type { Page } from '../../html/page.ts';
import { Settings } from '../../settings/settings.ts';
import { Messenger } from '../messenger/messenger.ts';
import { appUrl, CANCELLED } from '../sign-in-addresses.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import { accountPage, type AccountStep } from './account.page.ts';
import { codePage, type CodeStep } from './code.page.ts';

/** The sign-in pages, offering only what this server has been set up for. */
@Injectable()
export class SignInPages {
  constructor(
    private readonly settings: Settings,
    @Inject(SmsSender) private readonly sms: SmsSender | null,
    @Inject(Messenger) private readonly messenger: Messenger | null,
  ) {}

  account(step: AccountStep): Page {
    return accountPage(step, {
      canText: this.sms !== null,
      messengerName: this.messenger?.name,
      cancelUrl: this.cancelUrl(step.client),
    });
  }

  code(step: CodeStep): Page {
    return codePage(step, this.cancelUrl(step.client));
  }

  private cancelUrl(client: Client): string {
    return appUrl(this.settings.publicUrl, client, CANCELLED);
  }
}
