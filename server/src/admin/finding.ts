import { describeError } from '../errors/describe-error.ts';

/** One line of `admin check`. */
export interface Finding {
  ok: boolean;
  subject: string;
  detail: string;
}

/** Finds out whether something works by trying it. */
export async function tryOut(subject: string, attempt: () => Promise<unknown>): Promise<Finding> {
  try {
    await attempt();
    return { ok: true, subject, detail: 'works' };
  } catch (error) {
    return { ok: false, subject, detail: describeError(error) };
  }
}
