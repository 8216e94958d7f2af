import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  buildChange,
  buildEntry,
  buildMatch,
  buildTender,
  getTimestampInDays,
  TENDER_TITLE,
} from '../../test/factories';
import { advanceTime, api, phone, waitForRequests } from '../../test/screenFixtures';
import { launchAtScreen } from '../../test/screenPaths';
import { openTab, pressButton } from '../../test/userActions';

// Jest has no layout. With this measurement, a row's action is as wide as the row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

const SWIPE_DISTANCE = 120;
const PERMISSION_MESSAGE = 'Notifications are off, so reminders appear only in the app.';

function getSwipeAction() {
  return screen.getByText('Clear stage', { includeHiddenElements: true });
}

function getSwipeActionOpacity() {
  let element = getSwipeAction();
  while (element.parent && !element.props.jestAnimatedStyle) element = element.parent;
  return getAnimatedStyle(element).opacity;
}

async function swipeRowLeft() {
  await fireEventAsync(getSwipeAction(), 'layout', {
    nativeEvent: { layout: { width: SWIPE_DISTANCE } },
  });
  const panGesture = screen
    .UNSAFE_getAllByType(GestureDetector)
    .map(({ props }) => props.gesture)
    .find(({ handlerName }) => handlerName === 'PanGestureHandler');
  await act(async () =>
    fireGestureHandler(panGesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -SWIPE_DISTANCE },
      { state: State.END, translationX: -SWIPE_DISTANCE },
    ]),
  );
  await advanceTime(500);
}

beforeEach(() => {
  api.entries = [buildEntry({ note: 'Call Anna' })];
});

test('the empty state leads to Matches', async () => {
  api.entries = [];
  await launchAtScreen('Workspace');
  expect(screen.getByText('No tenders here yet')).toBeOnTheScreen();

  await pressButton('Browse matches');

  expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
});

test('groups tenders by stage and sorts them by deadline', async () => {
  api.tenders = [9, 4, 2].map((dayCount) =>
    buildMatch({
      tenderId: `tender-${dayCount}`,
      title: `Droga ${dayCount}`,
      deadlineAt: getTimestampInDays(dayCount),
    }),
  );
  api.entries = api.tenders.map(({ tenderId }) =>
    buildEntry({ tenderId, stage: tenderId === 'tender-2' ? 'submitted' : 'considering' }),
  );

  await launchAtScreen('Workspace');

  const texts = screen.getAllByText(/^(Considering|Submitted|Droga \d)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Considering',
    'Droga 4',
    'Droga 9',
    'Submitted',
    'Droga 2',
  ]);
});

describe('clearing a stage', () => {
  beforeEach(() => launchAtScreen('Workspace'));

  test('a swipe reveals the action and clears nothing by itself', async () => {
    expect(getSwipeActionOpacity()).toBe(0);

    await swipeRowLeft();

    expect(getSwipeActionOpacity()).toBe(1);
    expect(api.listRequestBodies('apply_edits')).toEqual([]);
  });

  test('a swipe and a confirmation clear the stage and keep the note', async () => {
    await swipeRowLeft();
    await fireEventAsync.press(getSwipeAction());

    await pressButton('Clear stage');

    expect(await screen.findByText('No tenders here yet')).toBeOnTheScreen();
    expect(api.entries).toMatchObject([{ stage: null, note: 'Call Anna' }]);
  });

  test('cancelling the confirmation keeps the stage', async () => {
    await pressButton(`Clear stage: ${TENDER_TITLE}`);

    await pressButton('Cancel');
    await waitForRequests();

    expect(api.entries).toMatchObject([{ stage: 'considering' }]);
  });
});

describe('without the notification permission', () => {
  beforeEach(() => {
    phone.notificationScheduler.permission = 'denied';
  });

  test('a banner opens the system settings', async () => {
    await launchAtScreen('Workspace');
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();

    await pressButton('Open system settings');

    expect(phone.linkOpener.systemSettingsOpenCount).toBe(1);
  });

  test('the reminders stay listed in the app', async () => {
    await launchAtScreen('Changes');

    expect(screen.getAllByText(/9:00 · \d days? before/)).toHaveLength(3);
  });

  test('granting it in the system settings takes effect on foreground', async () => {
    await launchAtScreen('Workspace');
    await phone.setForeground(false);

    phone.notificationScheduler.permission = 'granted';
    await phone.setForeground(true);
    await waitForRequests();

    expect(screen.queryByText(PERMISSION_MESSAGE)).not.toBeOnTheScreen();
    expect(phone.notificationScheduler.notifications).toHaveLength(3);
  });

  test('a phone that was never asked offers the prompt', async () => {
    phone.notificationScheduler.permission = 'undetermined';
    await launchAtScreen('Workspace');

    await pressButton('Allow notifications');
    await waitForRequests();

    expect(phone.notificationScheduler.notifications).toHaveLength(3);
  });
});

describe('calendar', () => {
  beforeEach(async () => {
    await launchAtScreen('Workspace');
    await openTab('Calendar');
  });

  test('opens on the next key date', () => {
    expect(screen.getByLabelText('Monday, 18 January · Send your questions')).toBeSelected();
  });

  test('says when a day of another month has no events', async () => {
    await pressButton('Next month');

    await pressButton('Monday, 1 February');

    expect(screen.getByText(/Nothing is due on this day/)).toBeOnTheScreen();
  });
});

describe('changes', () => {
  test('have an empty state', async () => {
    api.entries = [];

    await launchAtScreen('Changes');

    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });

  test('can all be marked as read', async () => {
    api.tenders = [buildTender({ changes: [buildChange({ id: 8 }), buildChange({ id: 3 })] })];
    await launchAtScreen('Changes');

    await pressButton('Mark all as read');
    await waitForRequests();

    expect(screen.queryByLabelText(/^Unread/)).not.toBeOnTheScreen();
    expect(api.entries).toMatchObject([{ lastReadChangeId: 8 }]);
  });
});
