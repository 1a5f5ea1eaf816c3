import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { Refusal } from '../../errors/refusal.ts';

const WINDOW = '15 minutes';
const USAGE = 'hits, ceil(extract(epoch FROM expires_at - now()))::int AS "secondsLeft"';

/** How often the thing that `key` names may happen in one window. */
export interface Limit {
  key: string;
  max: number;
}

interface Usage {
  hits: number;
  secondsLeft: number;
}

function tooMany({ secondsLeft }: Usage): Refusal {
  const wait = new Intl.RelativeTimeFormat('en').format(Math.ceil(secondsLeft / 60), 'minute');
  return new Refusal(
    HttpStatus.TOO_MANY_REQUESTS,
    'too_many_attempts',
    `Too many attempts. Try again ${wait}.`,
    {
      headers: { 'retry-after': secondsLeft },
    },
  );
}

/** Counts in PostgreSQL, so that all servers enforce one limit. A window opens with its first hit. */
@Injectable()
export class RateLimiter {
  constructor(private readonly database: DataSource) {}

  /** Counts a hit, and refuses the request if that is one too many. */
  async spend(limit: Limit): Promise<void> {
    const usage = await this.count(limit);
    if (usage.hits > limit.max) throw tooMany(usage);
  }

  /** Counts a hit, and tells whether it was within the limit. */
  async trySpend(limit: Limit): Promise<boolean> {
    return (await this.count(limit)).hits <= limit.max;
  }

  async refuseIfSpent({ key, max }: Limit): Promise<void> {
    const [usage] = await this.database.query<Usage[]>(
      `SELECT ${USAGE} FROM rate_limits WHERE key = $1 AND hits >= $2 AND expires_at > now()`,
      [key, max],
    );
    if (usage) throw tooMany(usage);
  }

  async forgetExpired(): Promise<void> {
    await this.database.query('DELETE FROM rate_limits WHERE expires_at <= now()');
  }

  private async count({ key }: Limit): Promise<Usage> {
    const [usage] = await this.database.query<[Usage]>(
      `INSERT INTO rate_limits AS stored VALUES ($1, 1, now() + $2)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN stored.expires_at > now() THEN stored.hits + 1 ELSE 1 END,
         expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
       RETURNING ${USAGE}`,
      [key, WINDOW],
    );
    return usage;
  }
}
