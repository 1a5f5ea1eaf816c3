export const DEVELOPER = 'developer@example.com';

/** What the messenger stand-in offers. users.csv links the first two. */
export const LOGINS = [
  {
    account: DEVELOPER,
    name: 'Demo Developer',
    kind: 'Reports on',
    note: 'Has three commits today.',
  },
  { account: '+12025550123', name: 'Demo Designer', kind: 'Reports off', note: 'Sends videos only.' },
  {
    account: 'demo:visitor',
    name: 'Demo Visitor',
    kind: 'Not linked',
    note: 'Has no account on the platform.',
  },
] as const;
