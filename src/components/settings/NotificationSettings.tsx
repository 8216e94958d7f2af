import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '../../domain/api.generated';
import { REMINDER_OFFSETS } from '../../domain/reminders';
import { toggleItem } from '../../domain/toggleItem';
import { useLocale } from '../../i18n/useLocale';
import { usePlanQuery } from '../../queries/account';
import {
  useIsPushActive,
  usePermissionQuery,
  usePushRegistrationQuery,
  useRequestPermission,
} from '../../queries/notifications';
import { usePreference, useStatus } from '../../runtime/contexts';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Chip, ChipGroup } from '../Chip';
import { DividedCard } from '../DividedList';
import { SwitchRow } from '../ListRow';
import { PermissionBanner } from '../PermissionBanner';
import { Column } from '../Stack';

function getPushAvailability(plan: Plan | undefined): 'available' | 'standardOnly' | 'unavailable' {
  if (plan?.name !== 'standard') return 'standardOnly';
  return plan.isPushAvailable ? 'available' : 'unavailable';
}

function PushRow(): ReactNode {
  const { t } = useLocale();
  const availability = getPushAvailability(usePlanQuery().data);
  const isPushActive = useIsPushActive();
  const isOffline = useStatus('isOffline');
  const hasFailed = usePushRegistrationQuery().isError && !isOffline;
  const [, setIsPushEnabled] = usePreference('isPushEnabled');
  const requestPermission = useRequestPermission();
  return (
    <SwitchRow
      icon="bell"
      title={t('settings.push')}
      subtitle={t(`settings.pushStates.${hasFailed ? 'failed' : availability}`)}
      isOn={isPushActive}
      isDisabled={availability !== 'available'}
      onChange={(isOn) => {
        setIsPushEnabled(isOn);
        if (isOn) void requestPermission();
      }}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useLocale();
  const permission = usePermissionQuery().data;
  const [offsets, setOffsets] = usePreference('reminderOffsets');
  return (
    <>
      {permission === 'denied' && <PermissionBanner />}
      <DividedCard>
        <PushRow />
        <Column gap="xxs" style={styles.reminders}>
          <AppText variant="bodyStrong">{t('settings.reminders')}</AppText>
          <ChipGroup>
            {REMINDER_OFFSETS.map((offset) => (
              <Chip
                key={offset}
                role="checkbox"
                label={t('units.days', { count: offset })}
                isSelected={offsets.includes(offset)}
                onPress={() => setOffsets(toggleItem(offsets, offset))}
              />
            ))}
          </ChipGroup>
        </Column>
      </DividedCard>
    </>
  );
}

const styles = StyleSheet.create({
  reminders: { paddingVertical: spacing.sm },
});
