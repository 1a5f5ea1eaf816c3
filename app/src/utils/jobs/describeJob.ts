import { formatResolution, formatSize, formatSizeOf } from '@shiftreel/core';

import { percentOf, type Progress } from './ProgressBoard';
import type { VideoJob } from './VideoJob';

/** A job in words, the same on Home, on Day and in the notification. */
export interface JobDescription {
  /** "Uploading", or what it waits for. */
  title: string;
  /** "78 of 194 MB". */
  size: string;
  /** The time left, the reason for a wait or a failure, or the resolution produced. */
  note: string | null;
  /** Null unless the job is under way. */
  percent: number | null;
  isWaiting: boolean;
}

function formatTimeLeft(seconds: number): string {
  if (seconds < 55) return `${Math.max(1, Math.ceil(seconds / 5)) * 5} s left`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `${minutes} min left` : `${Math.round(minutes / 60)} h left`;
}

function underWay(
  title: string,
  size: string,
  { fraction, secondsLeft, waitingFor }: Progress,
): JobDescription {
  return {
    title: waitingFor?.title ?? title,
    size,
    note: waitingFor?.detail ?? (secondsLeft === null ? null : formatTimeLeft(secondsLeft)),
    percent: percentOf(fraction),
    isWaiting: waitingFor !== null,
  };
}

function atRest(title: string, bytes: number, note: string | null): JobDescription {
  return { title, size: formatSize(bytes), note, percent: null, isWaiting: false };
}

export function describeJob({ stage, plan }: VideoJob, progress: Progress): JobDescription {
  switch (stage.state) {
    case 'Queued':
    case 'Compressing': {
      const size = formatSizeOf(progress.fraction * plan.predictedBytes, plan.predictedBytes);
      return underWay(plan.encoding ? 'Compressing' : 'Preparing', size, progress);
    }
    case 'Compressed':
      return underWay('Uploading', formatSizeOf(0, stage.output.bytes), { ...progress, fraction: 0 });
    case 'Uploading': {
      const { bytes } = stage.output;
      // Bytes that all left the device and were never confirmed must not look like a finished upload.
      const sent = progress.waitingFor && progress.fraction >= 1 ? 0 : progress.fraction;
      const fraction = Math.max(sent, stage.uploadedOffset / bytes);
      return underWay('Uploading', formatSizeOf(fraction * bytes, bytes), { ...progress, fraction });
    }
    case 'Uploaded':
      return atRest('Uploaded', stage.output.bytes, formatResolution(stage.output));
    case 'Attached':
      return atRest('Sent', stage.output.bytes, formatResolution(stage.output));
    case 'Failed':
      return atRest('Failed', plan.predictedBytes, stage.failure.message);
    case 'Cancelled':
      return atRest('Cancelled', plan.predictedBytes, null);
  }
}
