/** The states in which tests start. */
import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '../../../src/services/deviceServices';
import { TestPhone } from '../../TestPhone';

import { signIn, waitForIdleNetwork } from './actions';
import { EMAIL, ROAD, ROAD_PROFILE } from './fixtures';
import { OtherPhone } from './OtherPhone';
import { server, type ContractDraft } from './server';

export async function launchNewPhone() {
  const phone = new TestPhone(server.apiUrl);
  await phone.launchApp();
  return phone;
}

/** Creates a free account whose profile has been matched against the open tenders. */
export async function createAccount(email = EMAIL, profile = ROAD_PROFILE) {
  const otherPhone = new OtherPhone();
  await otherPhone.signUp(email);
  await otherPhone.saveProfile(profile);
  await waitFor(async () => expect((await otherPhone.getMatchStatus()).isChecking).toBe(false));
  return otherPhone;
}

interface ScenarioOptions {
  contracts?: ContractDraft[];
  isStandard?: boolean;
  /** Every match has the stage "Considering". */
  isStaged?: boolean;
  permission?: NotificationPermission;
}

/** A road builder is signed in and sees Matches. `contract` is the first published contract. */
export async function startSignedIn({
  contracts = [ROAD],
  isStandard = false,
  isStaged = false,
  permission = 'granted',
}: ScenarioOptions = {}) {
  const [contract] = (await server.publishNotices({ contracts })).contracts;
  const otherPhone = await createAccount();
  if (isStandard) await server.setPlan(EMAIL, 'standard');
  if (isStaged) await otherPhone.stageAllMatches();

  const phone = await launchNewPhone();
  phone.notificationScheduler.permission = permission;
  await signIn();
  await screen.findByText(/^new tenders?$/);
  await waitForIdleNetwork();
  return { phone, otherPhone, contract };
}
