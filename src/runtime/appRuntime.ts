import type { StoreApi } from 'zustand';

import { createTaskQueue } from '../services/createTaskQueue';
import type { DeviceServices, LocalNotification } from '../services/deviceServices';
import { IncomingLinks } from '../services/IncomingLinks';
import { reconcileNotifications } from '../services/reconcileNotifications';
import { loadAuthenticationStore, type Authentication } from '../store/authentication';
import { loadPreferenceStore, type Preferences } from '../store/preferences';
import { createStatusStore, type Status, type Toast } from '../store/status';

import { SessionManager } from './SessionManager';

/** The objects that exist for as long as the app runs. */
export interface AppRuntime {
  services: DeviceServices;
  status: StoreApi<Status>;
  preferences: StoreApi<Preferences>;
  authentication: StoreApi<Authentication>;
  sessionManager: SessionManager;
  incomingLinks: IncomingLinks;
  setNotifications(notifications: LocalNotification[]): Promise<void>;
  showToast(toast: Toast): void;
}

export async function loadAppRuntime(services: DeviceServices): Promise<AppRuntime> {
  const { notificationScheduler } = services;
  const status = createStatusStore();
  const enqueueNotificationTask = createTaskQueue();

  function reportWriteError(error: unknown): void {
    console.warn('storage write failed', error);
    status.setState({ hasStorageError: true });
  }

  function setNotifications(notifications: LocalNotification[]): Promise<void> {
    return enqueueNotificationTask(() =>
      reconcileNotifications(notificationScheduler, notifications),
    );
  }

  async function clearNotifications(): Promise<void> {
    await setNotifications([]);
    await notificationScheduler.dismissDeliveredNotifications();
  }

  const [preferences, authentication] = await Promise.all([
    loadPreferenceStore(services.storage, reportWriteError),
    loadAuthenticationStore(services.tokenStorage, reportWriteError),
  ]);
  const sessionManager = new SessionManager({
    services,
    authentication,
    clearNotifications,
    onReachabilityChange: (isReachable) => status.setState({ isOffline: !isReachable }),
    onWriteError: reportWriteError,
  });
  await sessionManager.restoreSession();
  // A toast's action belongs to the account that was signed in when it appeared.
  sessionManager.activeAccount.subscribe(({ runtime }) => {
    if (!runtime) status.setState({ toast: null, passwordPrompt: null });
  });

  return {
    services,
    status,
    preferences,
    authentication,
    sessionManager,
    incomingLinks: new IncomingLinks(services),
    setNotifications,
    showToast: (toast) => status.setState({ toast }),
  };
}
