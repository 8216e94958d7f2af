import { screen } from '@testing-library/react-native';

import { api, launchSignedIn } from '../../test/screenFixtures';
import { pressAndroidBack, pressButton, typeText } from '../../test/userActions';

beforeEach(async () => {
  api.profile = null;
  api.tenders = [];
  await launchSignedIn();
});

test('the first step requires the company name', async () => {
  await pressButton('Next');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the company name');
});

test('the back button opens the previous step with its input', async () => {
  await typeText('Company name', 'Drogpol');
  await pressButton('Next');

  await pressAndroidBack();

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Drogpol');
});

test('a typed keyword is still shown after returning from the next step', async () => {
  await typeText('Company name', 'Drogpol');
  await pressButton('Next');
  await pressButton('Add your own');
  await typeText('New keywords', 'asfalt');
  await pressButton('Next');
  await screen.findByText('Where do you work?');

  await pressAndroidBack();

  expect(screen.queryByText('asfalt') ?? screen.queryByDisplayValue('asfalt')).toBeOnTheScreen();
});

test('the back button asks before it discards the first step', async () => {
  await pressButton('Back');
  await pressButton('Set up the profile');
  await typeText('Company name', 'Drogpol');

  await pressAndroidBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
