import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { isWebUrl } from '../../domain/text';
import { colors } from '../../theme';
import type { LinkOpener } from '../deviceServices';

export const linkOpener: LinkOpener = {
  async openWebPage(url) {
    if (!isWebUrl(url)) throw new Error(`url must use http or https, got ${url}`);
    await openBrowserAsync(url, { toolbarColor: colors.background, controlsColor: colors.accent });
  },

  openSystemSettings: openSettings,

  async shareText(text) {
    await Share.share({ message: text });
  },
};
