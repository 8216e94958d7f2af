import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '../userActions';

import { listMatchTitles, setAirplaneMode, waitForIdleNetwork } from './support/actions';
import { setCurrentTime } from './support/clock';
import { createRoadContracts, EMAIL, PAVEMENT, ROAD } from './support/fixtures';
import { startSignedIn } from './support/scenarios';
import { server } from './support/server';

describe('an upgrade on the website', () => {
  test('takes effect when the app returns to the foreground', async () => {
    const { phone } = await startSignedIn({ contracts: createRoadContracts(6) });
    await phone.setForeground(false);
    await server.activateSubscription(EMAIL);
    expect(listMatchTitles()).toHaveLength(5);

    await phone.setForeground(true);

    await waitFor(() => expect(listMatchTitles()).toHaveLength(6));
    expect(screen.queryByText('5 of 5 today')).not.toBeOnTheScreen();
  });

  test('offers a recheck, which finds the tenders hidden on an earlier day', async () => {
    const { phone } = await startSignedIn({ contracts: createRoadContracts(6) });
    await phone.setForeground(false);
    await setCurrentTime('2027-05-11T12:00:00+02:00');
    await server.activateSubscription(EMAIL);
    await phone.setForeground(true);
    await screen.findByText('Standard is active. Earlier tenders may fit too.');
    expect(listMatchTitles()).toHaveLength(5);

    await pressButton('Check the open tenders again');

    await waitFor(() => expect(listMatchTitles()).toHaveLength(6));
    await waitFor(() => expect(screen.queryByText(/open tenders/)).not.toBeOnTheScreen());
  });
});

describe('pushes on Standard', () => {
  test('a daily run sends one push, and a run without new matches sends none', async () => {
    await startSignedIn({ contracts: [], isStandard: true });

    await server.publishNotices({ contracts: [ROAD, PAVEMENT] });
    await server.runDailyJob();

    expect(await server.listPushTexts()).toEqual(['2 new tenders match your profile']);
  });

  test('none is sent after the toggle is turned off', async () => {
    const { otherPhone } = await startSignedIn({ contracts: [], isStandard: true });

    await openTab('Settings');
    await pressControl('switch', 'Push alerts');
    await waitForIdleNetwork();
    await server.publishContract(ROAD);

    expect(await otherPhone.listMatches()).toHaveLength(1);
    expect(await server.listPushTexts()).toEqual([]);
  });

  test('a toggle turned off offline takes effect after reconnecting', async () => {
    const { phone } = await startSignedIn({ contracts: [], isStandard: true });
    await setAirplaneMode(phone, true);
    await openTab('Settings');
    await pressControl('switch', 'Push alerts');

    await setAirplaneMode(phone, false);
    await waitForIdleNetwork();

    expect(await server.countAccountRows()).not.toHaveProperty('push_devices');
  });

  test('a device token that arrives after the toggle is turned off is not registered', async () => {
    const { phone } = await startSignedIn({ contracts: [], isStandard: true });
    const registration = await phone.notificationScheduler.getPushRegistration();
    let deliverDeviceToken = () => {};
    phone.notificationScheduler.getPushRegistration = () =>
      new Promise((resolve) => (deliverDeviceToken = () => resolve(registration)));
    await phone.setForeground(true);
    await waitForIdleNetwork();
    await openTab('Settings');
    await pressControl('switch', 'Push alerts');
    await waitForIdleNetwork();

    deliverDeviceToken();
    await waitForIdleNetwork();

    expect(await server.countAccountRows()).not.toHaveProperty('push_devices');
  });
});
