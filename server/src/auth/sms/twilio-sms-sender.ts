import type { SmsSettings } from '../../settings/settings.ts';
import type { Sms, SmsSender } from './sms-sender.ts';

const TIMEOUT_MS = 15_000;
const MESSAGING_SERVICE = /^MG[\da-f]{32}$/i;

/** Speaks Twilio's message API, which several other providers offer too. */
export class TwilioSmsSender implements SmsSender {
  constructor(private readonly settings: SmsSettings) {}

  async send({ to, text }: Sms): Promise<void> {
    const { apiUrl, accountSid, authToken, from } = this.settings;
    const sender = MESSAGING_SERVICE.test(from) ? 'MessagingServiceSid' : 'From';
    const response = await fetch(`${apiUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
      method: 'POST',
      headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
      body: new URLSearchParams({ To: to, [sender]: from, Body: text }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`The SMS service answered ${response.status}: ${answer.slice(0, 300)}`);
  }
}
