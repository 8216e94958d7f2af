import { screen } from '@testing-library/react-native';

import { TestPhone } from '../../test/TestPhone';
import { pressButton } from '../../test/userActions';

test('leads to the sign-up form', async () => {
  await new TestPhone('https://api.namiar.test').launchApp();

  await pressButton('Create account');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
