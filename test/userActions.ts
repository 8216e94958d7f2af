/** What a user does on the current screen. Each action waits until its control is available. */
import { Picker } from '@react-native-picker/picker';
import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { DeviceEventEmitter, Platform, RefreshControl, type Role } from 'react-native';

import { en } from '../src/i18n/en';
import { pl } from '../src/i18n/pl';

type Name = string | RegExp;

export async function pressControl(role: Role, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

/** Replaces the text of the field, as pasting does. */
export async function typeText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker `title` and selects an option: in a dialog on Android, on a wheel on iOS. */
export async function chooseOption(title: string, optionLabel: string) {
  const trigger = await screen.findByRole('button', { name: new RegExp(`^${title}(:|$)`) });
  // On Android the native picker covers the trigger and receives the touch.
  if (Platform.OS === 'ios') await fireEventAsync.press(trigger);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === title);
  const items: ReactElement<{ label: string; value: string }>[] = picker?.props.children ?? [];
  const item = items.find(({ props }) => props.label === optionLabel);
  if (!picker || !item) throw new Error(`picker title=${title} has no optionLabel=${optionLabel}`);
  await fireEventAsync(picker, 'valueChange', item.props.value);
  if (Platform.OS === 'ios')
    await pressButton(new RegExp(`^(${en.common.done}|${pl.common.done})$`));
}

/** Starts the refresh without waiting for its end. */
export async function pullToRefresh() {
  const control = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find((element) => !isHiddenFromAccessibility(element));
  if (!control) throw new Error('the current screen has no RefreshControl');
  await act(async () => void control.props.onRefresh());
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
