import { File } from 'expo-file-system';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { Inbox } from '../shared/Inbox';
import type { OfferedVideo, VideoPicker } from '../VideoPicker';
import { scratchFile } from './folders';
import { offerVideo } from './offerVideo';
import { pickVideo } from './pickVideo';

/** Uses expo-share-intent without its hook, which forgets the share when sign-in opens the browser. */
export class PhoneVideoPicker implements VideoPicker {
  private readonly shares = new Inbox<[OfferedVideo, ...OfferedVideo[]]>();

  readonly sources = ['gallery', 'files'] as const;
  readonly pick = pickVideo;
  readonly onShared = this.shares.listen;

  constructor() {
    ShareIntentModule?.addListener('onChange', ({ value }) => this.receive(value));
    if (Platform.OS === 'android') {
      // Android keeps a share that created the activity until it is asked for, and sends no link.
      AppState.addEventListener('change', (state) => state === 'active' && this.askForShare(''));
      this.askForShare('');
    }
  }

  readonly askForShare = (link: string): void => {
    ShareIntentModule?.getShareIntent(link);
  };

  private receive(share: string): void {
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    const { files, text } = parseShareIntent(share, {});
    const uris = files?.[0] ? [takeFromExtension(files[0].path)] : contentUrisIn(text ?? '');
    const [first, ...others] = uris.map(offerVideo);
    if (first) this.shares.post([first, ...others]);
  }
}

/** SharePreparer.kt lists Android's videos as text. A `file:` address there could name the app's own data. */
function contentUrisIn(text: string): string[] {
  return text.split('\n').filter((line) => line.startsWith('content://'));
}

/** The iOS extension leaves its copy of the one video, and a thumbnail, in a folder that nothing else cleans. */
function takeFromExtension(uri: string): string {
  const video = new File(uri);
  const folder = video.parentDirectory;
  video.moveSync(scratchFile());
  for (const entry of folder.list()) if (entry instanceof File && !entry.name.startsWith('.')) entry.delete();
  return video.uri;
}
