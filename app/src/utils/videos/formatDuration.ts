import moment from 'moment';

/** "0:06", "10:00", "1:00:00". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.max(1, Math.round(durationSec));
  const hours = Math.floor(seconds / 3600);
  const clock = moment.utc(seconds * 1000);
  return hours > 0 ? `${hours}:${clock.format('mm:ss')}` : clock.format('m:ss');
}
