import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { DeviceError } from '../DeviceError';
import type { OfferedVideo, PickerSource } from '../VideoPicker';
import { offerVideo } from './offerVideo';
import { throwAsFault } from './throwAsFault';

const PICKERS: Record<PickerSource, () => Promise<{ assets: { uri: string }[] | null }>> = {
  async gallery() {
    // Android's picker needs no permission. With one, iOS hands the recording over without rendering it again.
    if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) {
      throw new DeviceError('permission');
    }
    return launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true });
  },
  // The library would make its copy on the main thread.
  files: () => getDocumentAsync({ type: 'video/*', copyToCacheDirectory: false }),
};

export async function pickVideo(source: PickerSource): Promise<OfferedVideo | null> {
  const { assets } = await PICKERS[source]().catch(throwAsFault);
  return assets?.[0] ? offerVideo(assets[0].uri) : null;
}
