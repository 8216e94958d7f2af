import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { chooseOption, pressButton } from '../../test/userActions';

import { Button } from './Button';
import { OptionPicker } from './OptionPicker';

const OPTIONS = [
  { value: 'relevance', label: 'Relevance' },
  { value: 'deadline', label: 'Deadline' },
];

let onChange: jest.Mock;

beforeEach(async () => {
  jest.useFakeTimers();
  onChange = jest.fn();
  await renderAsync(
    <OptionPicker
      title="Sort by"
      options={OPTIONS}
      value="relevance"
      onChange={onChange}
      renderTrigger={(openPicker) => <Button label="Sort by" onPress={openPicker} />}
    />,
  );
});

test('reports a chosen option once', async () => {
  await chooseOption('Sort by', 'Deadline');

  expect(onChange.mock.calls).toEqual([['deadline']]);
});

test('does not report the current option', async () => {
  await chooseOption('Sort by', 'Relevance');

  expect(onChange).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('closing the wheel discards its position', async () => {
    await pressButton('Sort by');
    await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', 'deadline');

    await pressButton('Close');

    expect(onChange).not.toHaveBeenCalled();
  });
}
