const TEAM_SIZE = 10;

/** Benchmark accounts are numbered from 0. */
export const staffEmail = (number: number): string => `employee${number}@example.com`;

/** A company of any size, as `users import` takes it. Each person signs in by mail. */
export function staffCsv(count: number): string {
  const rows = Array.from({ length: count }, (_, number) => {
    const email = staffEmail(number);
    const manager = `manager${Math.floor(number / TEAM_SIZE)}@example.com`;
    return `${email},Employee ${number},${email},git.${email},yes,${manager}`;
  });
  return ['email,name,messenger,git_emails,report_enabled,managers', ...rows, ''].join('\n');
}
