import { Linking } from 'react-native';

import { showToast } from './toasts';

/** Opens `url` in the app that claims it, or else in the browser. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', 'Couldn’t open the link'));
}
