import { Accounts1799000000001 } from './1799000000001-accounts.ts';

export const MIGRATIONS = [Accounts1799000000001];
