import { Injectable } from '@nestjs/common';
import { dayRange, type DayRange, isWorkingDay, localDay } from '@shiftreel/core';
import { DataSource } from 'typeorm';

import { describeError } from '../../errors/describe-error.ts';
import { MailSender } from '../../mail/mail-sender.ts';
import { Settings } from '../../settings/settings.ts';
import { User } from '../../users/user.entity.ts';
import { findGaps, type Gap, groupGaps, type SentDay } from './gaps.ts';
import { missingMail } from './missing-mail.ts';

const SENT_DAYS = `
  SELECT submissions.user_id AS "userId", to_char(submissions.day, 'YYYY-MM-DD') AS day,
    count(video_id) > 0 AS video, count(reports.id) > 0 AS report
  FROM submissions LEFT JOIN reports ON submission_id = submissions.id
  WHERE submissions.day = ANY ($1)
  GROUP BY submissions.user_id, submissions.day`;

interface Mailing {
  told: string[];
  faults: string[];
}

@Injectable()
export class MissingService {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly mail: MailSender,
  ) {}

  async gaps(range: DayRange): Promise<Gap[]> {
    const today = localDay();
    const days = dayRange(range.from, range.to).filter(
      (day) => day <= today && isWorkingDay(day, this.settings.workingDays),
    );
    const users = await this.database.manager.find(User, {
      where: { active: true },
      order: { email: 'ASC' },
    });
    return findGaps(users, days, await this.database.query<SentDay[]>(SENT_DAYS, [days]));
  }

  /** Mails each manager the gaps of their own people. A mail that fails stops no other. */
  async tellManagers(gaps: readonly Gap[], range: DayRange): Promise<Mailing> {
    const mailing: Mailing = { told: [], faults: [] };
    for (const [to, theirGaps] of groupGaps(gaps, ({ user }) => user.managers)) {
      try {
        await this.mail.send({ to, ...missingMail(theirGaps, range) });
        mailing.told.push(to);
      } catch (error) {
        mailing.faults.push(`${to}: ${describeError(error)}`);
      }
    }
    return mailing;
  }
}
