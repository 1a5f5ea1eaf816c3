import { carriesVideo } from '../jobs/SendIntent';
import { isSendable, isUnderWay } from '../jobs/VideoJob';
import type { Report } from '../report/Report';
import type { DayFacts } from './DayFacts';
import { formatTime } from './formatTime';

/** What the Send button would do now. */
export interface SendPlan {
  video: boolean;
  report: Report | null;
  enabled: boolean;
  label: string;
  /** The line above the button. */
  hint: string | null;
  /** To be confirmed first. */
  warning: string | null;
}

interface PendingItems {
  video: boolean;
  report: boolean;
}

/** Which items a press of Send is still waiting to deliver. */
export function pendingItems({ job, intent, reportEnabled }: DayFacts): PendingItems {
  return { video: carriesVideo(intent, job), report: reportEnabled && Boolean(intent?.report) };
}

/** True while Send holds an earlier version of the report than the one on screen. */
export function hasChangedSinceSend({ intent, report }: DayFacts): boolean {
  return Boolean(intent?.report && intent.report.id !== report?.id);
}

/** `validReport` is the report on screen, if it breaks no rule. */
export function planSend(day: DayFacts, validReport: Report | undefined): SendPlan {
  const pending = pendingItems(day);
  const video = day.switches.sendVideo && isSendable(day.job) && !pending.video;
  const wantsReport = day.reportEnabled && day.switches.sendReport;
  const report = wantsReport && validReport && goes(validReport, day) ? validReport : null;

  const earlier = day.submissions?.items.findLast(({ type }) => (type === 'Video' ? video : report));
  const leavesReport = wantsReport && !report && !pending.report;
  // Once the video is set to send, a report that became ready since needs a press of its own.
  const withReport = pending.report || (video && report !== null);
  return {
    video,
    report,
    enabled: video || report !== null,
    label: video && leavesReport ? 'Send video only' : labelFor(report, video, pending),
    hint: (video || pending.video) && isUnderWay(day.job) ? uploadHint(withReport) : null,
    warning: earlier ? `Already submitted at ${formatTime(earlier.submittedAt)} — send again?` : null,
  };
}

/** While a video is owed, a press of Send is about the video, and must not repeat a sent report. */
function goes({ id, status }: Report, { intent, job, switches }: DayFacts): boolean {
  if (status.state === 'Draft' || intent?.report?.id === id) return false;
  const owesVideo = switches.sendVideo && job !== undefined && job.stage.state !== 'Attached';
  return status.state !== 'Sent' || !owesVideo;
}

function labelFor(report: Report | null, withVideo: boolean, pending: PendingItems): string {
  if (!report || withVideo) return 'Send';
  if (report.status.state === 'Sent') return 'Send again';
  if (pending.report) return 'Send changes';
  return pending.video ? 'Send report too' : 'Send';
}

function uploadHint(withReport: boolean): string {
  return `${withReport ? 'Both go' : 'The video goes'} out as soon as the upload ends`;
}
