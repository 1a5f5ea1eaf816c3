export interface Sms {
  /** An international number, such as +15551234567. */
  to: string;
  text: string;
}

export abstract class SmsSender {
  abstract send(sms: Sms): Promise<void>;
}
