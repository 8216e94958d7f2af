import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import type { DeviceEvents } from '../deviceServices';

// The app's own requests show whether the server is reachable. NetInfo's check would contact a
// third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceEvents: DeviceEvents = {
  getLaunchUrl: Linking.getInitialURL,

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  subscribeToConnectivity(listener) {
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
