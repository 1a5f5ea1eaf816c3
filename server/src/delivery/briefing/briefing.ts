import type { Report } from '../../submissions/report.entity.ts';
import type { Submission } from '../../submissions/submission.entity.ts';
import type { VideoFile } from '../../uploads/video-file.service.ts';

/** What a manager is shown of a submission, in its mail or on its watch page. */
export interface Briefing {
  submission: Submission;
  video: VideoFile | null;
  report: Report | null;
}
