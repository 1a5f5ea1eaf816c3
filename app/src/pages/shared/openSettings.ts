import { Linking } from 'react-native';

import type { Action } from '../../components/Button';

export const OPEN_SETTINGS: Action = { label: 'Open settings', onPress: () => void Linking.openSettings() };
