import type { Limit } from './rate-limiter.ts';

// A limit that refuses counts per network address, so that a stranger cannot lock anybody out.
export const SIGN_IN_LIMITS = {
  codesForAccount: (network: string, account: string): Limit => ({
    key: `codes ${network} ${account}`,
    max: 5,
  }),
  codes: (network: string): Limit => ({ key: `codes ${network}`, max: 2000 }),
  wrongCodes: (network: string): Limit => ({ key: `wrong-codes ${network}`, max: 100 }),
  mailsToStrangers: (): Limit => ({ key: 'mails-to-strangers', max: 20 }),
};
