import { z } from 'zod';

import { cell, lineCell, listCell, yesNoCell } from '../admin/csv/cells.ts';
import { readAccount, readEmail } from './account.ts';

const emailCell = cell(readEmail, 'an e-mail address');

// Commits carry addresses that no mail would reach, such as dev@laptop.
const gitEmailCell = cell(
  (text) => (/^[^<>@]+@[^<>@]+$/.test(text) ? text.toLowerCase() : null),
  'an e-mail address',
);

const messengerCell = cell(
  (text) => text && (readAccount(text)?.name ?? null),
  'an e-mail address, provider:id, or a phone number that starts with + and the country code',
);

/** A column that a file leaves out stays as it is. */
export const userRowSchema = z.object({
  email: emailCell,
  name: lineCell(200).optional(),
  messenger: messengerCell.optional(),
  git_emails: listCell(gitEmailCell).optional(),
  report_enabled: yesNoCell.optional(),
  managers: listCell(emailCell).optional(),
});
