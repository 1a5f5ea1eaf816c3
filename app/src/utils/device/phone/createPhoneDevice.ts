import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationAction } from '../Background';
import type { Device } from '../Device';
import { asyncStorage } from '../shared/asyncStorage';
import { randomId, sha256Base64 } from '../shared/crypto';
import { Inbox } from '../shared/Inbox';
import { watchOnScreen } from '../shared/watchOnScreen';
import { createAndroidSystem } from './android/createAndroidSystem';
import { createPhoneBackground } from './createPhoneBackground';
import { earlyFrame } from './earlyFrame';
import { ownFile, prepareFolders } from './folders';
import { createIosSystem } from './ios/createIosSystem';
import { watchNotificationTaps } from './notifications';
import { PhoneDateField } from './PhoneDateField';
import { phoneFiles } from './phoneFiles';
import { phoneReminders } from './phoneReminders';
import { PhoneSignInBrowser } from './PhoneSignInBrowser';
import { PhoneVideoPicker } from './PhoneVideoPicker';
import { probeVideo } from './probeVideo';
import { putRange } from './putRange';
import { secureSecrets } from './secureSecrets';
import { watchConnection } from './watchConnection';
import { watchLinks } from './watchLinks';

const apiUrlSchema = z.url("Build the app with API_URL set to the server's address");

export function createPhoneDevice(): Device {
  prepareFolders();
  const onScreen = watchOnScreen();
  const actions = new Inbox<NotificationAction>();
  const signIn = new PhoneSignInBrowser();
  const picker = new PhoneVideoPicker();
  const system =
    Platform.OS === 'android'
      ? createAndroidSystem(onScreen, (date) => actions.post({ type: 'cancel', date }))
      : createIosSystem(onScreen);

  watchNotificationTaps(actions.post);
  watchLinks({
    onSignIn: signIn.receiveLink,
    onShare: picker.askForShare,
    onDay: (date) => actions.post({ type: 'open', date }),
  });

  return {
    client: 'phone',
    apiUrl: apiUrlSchema.parse(Constants.expoConfig?.extra?.apiUrl).replace(/\/+$/, ''),
    randomId,
    sha256Base64,

    // A phone has one window, so nothing else writes.
    storage: { ...asyncStorage, onOutsideChange: () => () => undefined },
    secrets: secureSecrets,
    files: phoneFiles,

    signIn,
    picker,
    DateField: PhoneDateField,

    encoder: {
      ...system.encoder,
      probe: (file) => probeVideo(file, system),
      thumbnail: async (video, image) => (await earlyFrame(video)).move(ownFile(image), { overwrite: true }),
    },
    transport: { ...system.transport, put: (request) => putRange(request, system.delay) },
    background: createPhoneBackground(system, onScreen, actions.listen),
    reminders: phoneReminders,

    connection: watchConnection(),
    canHoldForWifi: system.canHoldForWifi,
    onScreen,
    wallpaperColour: system.wallpaperColour,
  };
}
