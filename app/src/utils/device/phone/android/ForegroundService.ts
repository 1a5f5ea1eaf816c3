import type { Day } from '@shiftreel/core';
import { AppRegistry } from 'react-native';

import {
  type AndroidModule,
  CANCEL_TASK,
  type Notice,
  WORK_TASK,
} from '../../../../../modules/shiftreel-native';
import type { Activity } from '../../Background';
import { dayInLink, linkToDay } from '../watchLinks';

/** Android drops a notification's updates beyond five a second, the last one too. */
const UPDATE_INTERVAL_MS = 300;

export class ForegroundService {
  private notice: Notice | null = null;
  private outdated = false;
  private updating = false;
  private readonly taskEnds: (() => void)[] = [];

  constructor(
    private readonly native: AndroidModule,
    onCancel: (date: Day) => void,
  ) {
    AppRegistry.registerHeadlessTask(WORK_TASK, () => () => this.untilIdle());
    AppRegistry.registerHeadlessTask(CANCEL_TASK, () => ({ link }: Pick<Notice, 'link'>) => {
      const date = dayInLink(link);
      if (date) onCancel(date);
      return Promise.resolve();
    });
  }

  readonly show = (activity: Activity | null): void => this.request(activity && noticeFor(activity));

  /** For a service that the system has refused or timed out, and a notification allowed only since. */
  showAgain(): void {
    this.request(this.notice);
  }

  private request(notice: Notice | null): void {
    if (!notice && !this.notice) return;
    this.notice = notice;
    this.outdated = true;
    if (!this.updating) void this.update();
  }

  private async update(): Promise<void> {
    this.updating = true;
    while (this.outdated) {
      this.outdated = false;
      // After a refusal the job runs on without the service, for as long as Android lets it.
      await Promise.allSettled([this.notice ? this.native.showWork(this.notice) : this.stop()]);
      await this.native.delay(UPDATE_INTERVAL_MS);
    }
    this.updating = false;
  }

  private stop(): Promise<void> {
    for (const endTask of this.taskEnds.splice(0)) endTask();
    return this.native.stopWork();
  }

  private untilIdle(): Promise<void> {
    return this.notice ? new Promise((resolve) => this.taskEnds.push(resolve)) : Promise.resolve();
  }
}

function noticeFor({ title, text, percent, date }: Activity): Notice {
  return { title, text, percent, link: linkToDay(date) };
}
