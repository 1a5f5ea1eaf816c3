import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { Inbox } from '../shared/Inbox';
import type { SignInBrowser } from '../SignInBrowser';
import { SIGN_IN_LINK } from './watchLinks';

export class PhoneSignInBrowser implements SignInBrowser {
  private readonly codes = new Inbox<string>();

  readonly onCode = this.codes.listen;

  /** Android may call a success "dismiss". Its code then comes as a link. */
  readonly open = async (url: string): Promise<void> => {
    const result = await openAuthSessionAsync(url, SIGN_IN_LINK);
    if (result.type === 'success') this.postCode(result.url);
  };

  readonly receiveLink = (link: string): void => {
    this.postCode(link);
    // A link tapped in a mail leaves the iOS sheet open over the app.
    if (Platform.OS === 'ios') dismissAuthSession();
  };

  private postCode(link: string): void {
    const code = new URL(link).searchParams.get('code');
    if (code) this.codes.post(code);
  }
}
