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

/** Which items a press of Send is still waiting to deliver. */
export function pendingItems({ job, intent }: DayFacts): { video: boolean; report: boolean } {
  return { video: isSendable(job) && intent?.jobId === job?.id, report: Boolean(intent?.report) };
}

/** `validReport` is the report on screen, if it breaks no rule. */
export function planSend(day: DayFacts, validReport: Report | undefined): SendPlan {
  const pending = pendingItems(day);
  const video = day.switches.sendVideo && isSendable(day.job) && !pending.video;
  const wantsReport = day.reportEnabled && day.switches.sendReport;
  const report =
    wantsReport && validReport && goes(validReport, day, video || pending.video) ? validReport : null;

  const earlier = day.submissions?.items.findLast(({ type }) => (type === 'Video' ? video : report));
  const leavesReport = wantsReport && !report && !pending.report;
  const goingOut = { video: video || pending.video, report: report !== null || pending.report };
  return {
    video,
    report,
    enabled: video || report !== null,
    label: labelFor(video && leavesReport, report),
    hint: goingOut.video && isUnderWay(day.job) ? uploadHint(goingOut.report) : null,
    warning: earlier ? `Already submitted at ${formatTime(earlier.submittedAt)} — send again?` : null,
  };
}

/** A sent report goes again only on its own, never as a side effect of sending a video. */
function goes({ id, status }: Report, { intent }: DayFacts, withVideo: boolean): boolean {
  if (status.state === 'Draft' || intent?.report?.id === id) return false;
  return status.state !== 'Sent' || !withVideo;
}

function labelFor(isVideoOnly: boolean, report: Report | null): string {
  if (isVideoOnly) return 'Send video only';
  return report?.status.state === 'Sent' ? 'Send again' : 'Send';
}

function uploadHint(withReport: boolean): string {
  return `${withReport ? 'Both go' : 'The video goes'} out as soon as the upload ends`;
}
