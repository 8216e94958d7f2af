import { configure } from '@testing-library/react-native';

import { START_TIME, startPhoneClock } from './clock';
import { installPhoneNetwork, network } from './network';
import { server } from './server';

configure({ asyncUtilTimeout: 12_000 });
installPhoneNetwork();

beforeEach(async () => {
  // Responses and live events arrive at any time, so React cannot require `act` around updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  network.resetState();
  await server.startInstance(START_TIME);
  startPhoneClock();
});

afterEach(() => {
  jest.useRealTimers();
  server.stopInstance();
});
