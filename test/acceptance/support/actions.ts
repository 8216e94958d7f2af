/** Sequences of user actions, and what the user then sees. */
import { setTimeout } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import type { TestPhone } from '../../TestPhone';
import { openTab, pressButton, typeText } from '../../userActions';

import { EMAIL, PASSWORD } from './fixtures';
import { network } from './network';

const IDLE_POLL_COUNT = 12;
const IDLE_POLL_INTERVAL_MS = 3;

export async function signIn(email = EMAIL, password = PASSWORD) {
  await pressButton('I already have an account');
  await submitSignInForm(email, password);
}

export async function submitSignInForm(email = EMAIL, password = PASSWORD) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/** Ends on the profile's second step. */
export async function signUpAndNameCompany() {
  await pressButton('Create account');
  await typeText('E-mail', EMAIL);
  await typeText('Password', PASSWORD);
  await pressButton('Create account');
  await typeText('Company name', 'Drobex');
  await pressButton('Next');
  await screen.findByText('What do you do?');
}

export async function signOut() {
  await waitForIdleNetwork();
  await openTab('Settings');
  await pressButton('Sign out');
}

export async function openNote(title: string) {
  await pressButton(title);
  await pressButton('Notes');
}

/** Starts and ends on a list that has the tender. Leaving the editor saves the note. */
export async function writeNote(title: string, text: string) {
  await openNote(title);
  await typeText('Note text', text);
  await pressButton('Back');
  await pressButton('Back');
}

export async function openExplanation(title: string) {
  await pressButton(title);
  await pressButton('Explain');
  await screen.findByText('What to prepare');
}

/** Ends on the list from which the tender was opened. */
export async function closeExplanation() {
  await pressButton('Close');
  await pressButton('Back');
}

export async function setAirplaneMode(phone: TestPhone, isEnabled: boolean) {
  await waitForIdleNetwork();
  network.setConnected(!isEnabled);
  await phone.setConnectivity(!isEnabled);
}

/** A response needs several event loop turns to cause the next request, so one poll is not enough. */
export async function waitForIdleNetwork() {
  let idlePollCount = 0;
  while (idlePollCount < IDLE_POLL_COUNT) {
    const requestCount = network.requestedRoutes.length;
    await setTimeout(IDLE_POLL_INTERVAL_MS);
    const isIdle = network.isIdle && network.requestedRoutes.length === requestCount;
    idlePollCount = isIdle ? idlePollCount + 1 : 0;
  }
}

export function listLabels(elements: { props: Record<string, unknown> }[]) {
  return elements.map(({ props }) => String(props.accessibilityLabel));
}

export function listMatchTitles() {
  return listLabels(screen.queryAllByTestId('match-card'));
}

/** Returns the times of the system's pending notifications, soonest first. */
export function listReminderTimes(phone: TestPhone) {
  return phone.notificationScheduler.notifications
    .map(({ fireTime }) => fireTime)
    .sort((a, b) => a - b)
    .map((fireTime) => format(fireTime, 'd MMM HH:mm'));
}
