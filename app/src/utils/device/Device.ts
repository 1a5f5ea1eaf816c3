import type { Client, Day } from '@shiftreel/core';
import type { ComponentType } from 'react';

import type { Background } from './Background';
import type { Encoder } from './Encoder';
import type { Files } from './Files';
import type { Reminders } from './Reminders';
import type { SignInBrowser } from './SignInBrowser';
import type { SecretStorage, Storage } from './Storage';
import type { Transport } from './Transport';
import type { VideoPicker } from './VideoPicker';
import type { Watchable } from './Watchable';

/** The link that the device has. Whether anything gets through shows only on trying. */
export type Connection = 'none' | 'mobile' | 'wifi';

export interface DateFieldProps {
  label: string;
  value: Day;
  latest: Day;
  invalid: boolean;
  /** Where a date is typed, it can be unfinished or later than `latest`. */
  onChange: (date: string) => void;
}

/** All that the app needs of the phone or the browser. It holds no rules: those live in the callers. */
export interface Device {
  client: Client;
  apiUrl: string;
  randomId: () => string;
  sha256Base64: (text: string) => Promise<string>;

  storage: Storage;
  secrets: SecretStorage;
  files: Files;

  signIn: SignInBrowser;
  picker: VideoPicker;
  /** The platform's own date picker. */
  DateField: ComponentType<DateFieldProps>;

  encoder: Encoder;
  transport: Transport;
  background: Background;
  /** Null where the app cannot speak up while it is closed. */
  reminders: Reminders | null;

  connection: Watchable<Connection>;
  /** False where an upload cannot be kept off mobile data. */
  canHoldForWifi: boolean;
  onScreen: Watchable<boolean>;
  /** `#rrggbb`, or null where the system offers none. */
  wallpaperColour: Watchable<string | null>;
}
