import { Accounts1799000000001 } from './1799000000001-accounts.ts';
import { Uploads1799000000002 } from './1799000000002-uploads.ts';
import { Commits1799000000003 } from './1799000000003-commits.ts';
import { Submissions1799000000004 } from './1799000000004-submissions.ts';

export const MIGRATIONS = [
  Accounts1799000000001,
  Uploads1799000000002,
  Commits1799000000003,
  Submissions1799000000004,
];
