import { Inbox } from '../shared/Inbox';
import type { OfferedVideo, VideoPicker } from '../VideoPicker';
import type { BrowserFiles } from './BrowserFiles';
import type { VideoWorker } from './VideoWorker';

/** Some systems do not count Matroska, which screen recorders write, as video. */
const VIDEO_TYPES = 'video/*,.mkv';

export function createPicker(files: BrowserFiles, worker: VideoWorker): VideoPicker {
  const offer = (file: File): OfferedVideo => ({
    copyTo: (name) => Promise.resolve({ stored: files.copyIn(name, file) }),
  });

  const shares = new Inbox<[OfferedVideo, ...OfferedVideo[]]>();
  onFilesDropped((dropped) => {
    const [first, ...others] = dropped.sort(videosFirst).map(offer);
    if (first) shares.post([first, ...others]);
  });

  return {
    sources: ['files'],
    async pick() {
      worker.warmUp();
      const file = await chooseFile();
      return file ? offer(file) : null;
    },
    onShared: shares.listen,
  };
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: VIDEO_TYPES, hidden: true });
  // Safari can collect an input that is not in the document before it has reported the choice.
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

/** Left to itself, the browser would replace the app with the dropped file. Dragged text is left alone. */
function onFilesDropped(listener: (files: File[]) => void): void {
  window.addEventListener('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  window.addEventListener('drop', (event) => {
    if (!event.dataTransfer?.files.length) return;
    event.preventDefault();
    listener([...event.dataTransfer.files]);
  });
}

function videosFirst(a: File, b: File): number {
  return Number(b.type.startsWith('video/')) - Number(a.type.startsWith('video/'));
}
