import { html } from '../../html/html.ts';
import { LIGHT } from '../../html/palette.ts';
import { mailButton, mailNote, renderMail } from '../../mail/mail-layout.ts';
import type { Mail } from '../../mail/mail-sender.ts';
import type { Sms } from '../sms/sms-sender.ts';
import { CODE_MINUTES } from './code.ts';

const INSTRUCTION = 'Type this code on the sign-in page:';
const SMALL_PRINT = `The code works once, within ${CODE_MINUTES} minutes. Never pass it on. If you did not ask for it, ignore this mail.`;
const CODE_STYLE = `margin: 16px 0; padding: 16px 8px; border-radius: 16px; background: ${LIGHT.tonal}; color: ${LIGHT.onTonal}; font: 700 26px/1.2 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 2px; text-align: center; white-space: nowrap`;

export function codeMail(to: string, code: string, link: string): Mail {
  return {
    to,
    subject: 'Your Shiftreel sign-in code',
    text: [
      INSTRUCTION,
      code,
      `Or open this link on the device where you are signing in:\n${link}`,
      SMALL_PRINT,
    ].join('\n\n'),
    html: renderMail({
      title: 'Your sign-in code',
      body: html`<p style="margin: 0">${INSTRUCTION}</p>
        <p class="tonal" style="${CODE_STYLE}">${code}</p>
        <p style="margin: 0 0 16px">Or, on the device where you are signing in:</p>
        ${mailButton('Open Shiftreel', link)} ${mailNote(SMALL_PRINT)}`,
    }),
  };
}

export function codeSms(to: string, code: string, link: string): Sms {
  return { to, text: `${code} is your Shiftreel code. Never pass it on.\n${link}` };
}
