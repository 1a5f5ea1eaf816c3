import { type DynamicModule, Module } from '@nestjs/common';

import { Messenger } from '../auth/messenger/messenger.ts';
import { SmsSender } from '../auth/sms/sms-sender.ts';
import { Log } from '../logging/log.ts';
import { MailSender } from '../mail/mail-sender.ts';
import { Settings } from '../settings/settings.ts';
import { VideoStore } from '../uploads/stores/video-store.ts';
import type { ServerServices } from './server-services.ts';

/** Lets any module inject an outside service by its abstract class. */
@Module({})
export class ServicesModule {
  static forRoot(services: ServerServices): DynamicModule {
    const providers = [
      { provide: Settings, useValue: services.settings },
      { provide: Log, useValue: services.log },
      { provide: MailSender, useValue: services.mail },
      { provide: SmsSender, useValue: services.sms },
      { provide: Messenger, useValue: services.messenger },
      { provide: VideoStore, useValue: services.videos },
    ];
    return { module: ServicesModule, global: true, providers, exports: providers };
  }
}
