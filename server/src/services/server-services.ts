import type { Logger } from 'pino';

import type { Messenger } from '../auth/messenger/messenger.ts';
import { OpenIdMessenger } from '../auth/messenger/openid-messenger.ts';
import type { SmsSender } from '../auth/sms/sms-sender.ts';
import { TwilioSmsSender } from '../auth/sms/twilio-sms-sender.ts';
import type { MailSender } from '../mail/mail-sender.ts';
import { SmtpMailSender } from '../mail/smtp-mail-sender.ts';
import type { Settings } from '../settings/settings.ts';
import { createVideoStore } from '../uploads/stores/create-video-store.ts';
import type { VideoStore } from '../uploads/stores/video-store.ts';

/** All that touches the outside world, apart from PostgreSQL and git. An entry point hands it in. */
export interface ServerServices {
  settings: Settings;
  log: Logger;
  mail: MailSender;
  sms: SmsSender | null;
  messenger: Messenger | null;
  videos: VideoStore;
}

export function createServices(settings: Settings, log: Logger): ServerServices {
  return {
    settings,
    log,
    mail: new SmtpMailSender(settings),
    sms: settings.sms && new TwilioSmsSender(settings.sms),
    messenger: settings.messenger && new OpenIdMessenger(settings.messenger),
    videos: createVideoStore(settings),
  };
}
