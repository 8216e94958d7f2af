/** The development entry: the local server's address, and stand-ins in the browser preview. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';

import { addBrowserStandIns } from './browserStandIns';

// A phone cannot reach `localhost`, but it reaches the computer that serves its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const deviceServices = createDeviceServices(
  process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8000`,
);
const services = Platform.OS === 'web' ? addBrowserStandIns(deviceServices) : deviceServices;

registerRootComponent(() => createElement(App, { services }));
