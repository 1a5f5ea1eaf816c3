import { type Day, daysBetween, EARLIEST_DAY } from '@shiftreel/core';

/** Each demo repository, and the project that its work is booked to. */
export const PROJECT_OF_REPO = { 'billing-api': 'PAY', storefront: 'SHOP' };

interface PlannedCommit {
  time: string;
  repo: keyof typeof PROJECT_OF_REPO;
  message: string;
}

const TODAY: PlannedCommit[] = [
  { time: '10:42', repo: 'billing-api', message: 'PAY-214 Retry failed refunds' },
  { time: '14:05', repo: 'billing-api', message: 'PAY-214 Cap the refund backoff' },
  { time: '17:31', repo: 'storefront', message: 'Fix search on small screens' },
];

const EARLIER_DAYS: PlannedCommit[][] = [
  [
    { time: '09:55', repo: 'billing-api', message: 'PAY-209 Add tax to credit notes' },
    { time: '13:20', repo: 'billing-api', message: 'test(invoices): PAY-209 cover mixed tax rates' },
    { time: '16:48', repo: 'storefront', message: 'SHOP-88 Keep the basket after sign-in' },
  ],
  [
    { time: '11:10', repo: 'storefront', message: 'SHOP-91 Load product pictures lazily' },
    { time: '11:34', repo: 'storefront', message: 'fixup! SHOP-91 Load product pictures lazily' },
    { time: '15:02', repo: 'billing-api', message: 'PAY-211 Show why a card was declined' },
    { time: '17:15', repo: 'billing-api', message: 'chore: write statements as UTF-8' },
  ],
  [
    { time: '12:25', repo: 'billing-api', message: 'PAY-205 Match payouts to bank statements' },
    { time: '16:40', repo: 'storefront', message: 'SHOP-84 Accept postcodes with spaces' },
  ],
];

export function plannedCommits(day: Day, today: Day): PlannedCommit[] {
  if (day === today) return TODAY;
  return EARLIER_DAYS[daysBetween(EARLIEST_DAY, day) % EARLIER_DAYS.length] ?? [];
}
