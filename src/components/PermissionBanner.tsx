import type { ReactNode } from 'react';

import { useLocale } from '../i18n/useLocale';
import { usePermissionQuery, useRequestPermission } from '../queries/notifications';
import { useAppRuntime } from '../runtime/contexts';

import { Banner } from './Banner';

/** Shown where a notification is expected. A second phone has stages but was never asked. */
export function PermissionBanner(): ReactNode {
  const { t } = useLocale();
  const { linkOpener } = useAppRuntime().services;
  const permission = usePermissionQuery().data;
  const requestPermission = useRequestPermission();
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('reminders.openSystemSettings'), onPress: () => linkOpener.openSystemSettings() }
      : { label: t('reminders.allowNotifications'), onPress: requestPermission };
  return <Banner icon="bell-off" message={t('reminders.permissionMissing')} action={action} />;
}
