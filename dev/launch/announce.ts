import type { Command } from 'concurrently';

import { SAMPLE_VIDEO } from '../demo/files.ts';
import { MAILBOX_PATH, MESSENGER_NAME, SERVER_READY } from '../names.ts';
import type { Addresses } from './addresses.ts';

function untilPrinted(commands: readonly Command[], text: string): Promise<void> {
  return new Promise((resolve) => {
    for (const { stdout } of commands) {
      stdout.subscribe((output) => {
        if (output.includes(text)) resolve();
      });
    }
  });
}

/** Comes after Expo has printed Metro's address, so that the right one to open is the last on screen. */
export async function announceWhenReady(commands: readonly Command[], addresses: Addresses): Promise<void> {
  const { publicUrl, isShared, metroPort } = addresses;
  await Promise.all([untilPrinted(commands, SERVER_READY), untilPrinted(commands, `:${metroPort}`)]);
  const phone = isShared
    ? `Metro is at http://${new URL(publicUrl).hostname}:${metroPort}. Anyone on this network can use the test logins.`
    : 'see docs/phone.md';
  console.log(`
  Shiftreel is ready. Open ${publicUrl}

  Sign in       "Continue with messenger", then "Confirm in ${MESSENGER_NAME}"
  Sample video  ${SAMPLE_VIDEO}
  Mail and SMS  ${publicUrl}${MAILBOX_PATH}
  On a phone    ${phone}

  Ctrl-C stops everything.
`);
}
