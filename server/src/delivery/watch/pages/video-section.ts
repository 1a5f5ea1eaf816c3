import { type Html, html } from '../../../html/html.ts';
import type { VideoFile } from '../../../uploads/video-file.service.ts';
import { describeVideo } from '../../briefing/wording.ts';

const REMOVED = html`<div class="no-picture">
  <h2>This video has been removed</h2>
  <p class="muted">Your company keeps videos for a limited time.</p>
</div>`;

export function videoSection(video: VideoFile, token: string): Html {
  return html`<section class="card video" aria-label="Video">
    ${video.removedAt ? REMOVED : player(video, `/watch/${token}`)}
  </section>`;
}

function player(video: VideoFile, path: string): Html {
  return html`<div id="player">
      <video
        src="${path}/video"
        width="${video.width}"
        height="${video.height}"
        controls
        playsinline
        preload="metadata"
      ></video>
      <div class="caption">
        <p class="muted small">${describeVideo(video)}</p>
        <a class="button plain" href="${path}/download">Download</a>
      </div>
    </div>
    <div id="unplayable" class="no-picture" hidden>
      <h2>This browser cannot play the video</h2>
      <p class="muted">Download it and open it in a video player.</p>
      <a class="button" href="${path}/download">Download the video</a>
      <p class="muted small">${describeVideo(video)}</p>
    </div>
    <script type="module" src="/watch/player.js"></script>`;
}
