import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeleteAccountRow } from '../components/account/DeleteAccountRow';
import { SignOutRow } from '../components/account/SignOutRow';
import { DividedCard } from '../components/DividedList';
import { Footnote } from '../components/Footnote';
import { ActionRow } from '../components/ListRow';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { ScrollScreen } from '../components/Screen';
import { PageHeading } from '../components/ScreenHeader';
import { LanguageRow } from '../components/settings/LanguageRow';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { PlanCard } from '../components/settings/PlanCard';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { joinDetails } from '../i18n/describeChange';
import { formatAmount } from '../i18n/formatNumbers';
import { useLocale } from '../i18n/useLocale';
import { usePlanQuery } from '../queries/account';
import { useProfileQuery } from '../queries/profile';
import { useAuthentication } from '../runtime/contexts';

export function SettingsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const planQuery = usePlanQuery();
  const profile = useProfileQuery().data;
  const { account } = useAuthentication();
  const refreshControl = useRefreshControl();
  return (
    <ScrollScreen refreshControl={refreshControl}>
      <PageHeading>{t('settings.title')}</PageHeading>
      <AccountOfflineBanner />
      <QueryContent query={planQuery} skeletonHeights={[122]}>
        {(plan) => <PlanCard plan={plan} />}
      </QueryContent>
      {profile ? (
        <DividedCard>
          <ActionRow
            icon="briefcase"
            title={t('profile.title')}
            subtitle={joinDetails([
              t('units.keywords', { count: profile.keywords.length }),
              t('units.cpvCodes', { count: profile.cpvCodes.length }),
            ])}
            onPress={() => navigation.navigate('ProfileEdit')}
          />
          <ActionRow
            icon="filter"
            title={t('threshold.title')}
            subtitle={t('threshold.summary', {
              amount: formatAmount(locale, profile.smallFirmThresholdPln),
            })}
            onPress={() => navigation.navigate('Threshold')}
          />
        </DividedCard>
      ) : (
        <DividedCard>
          <ActionRow
            icon="briefcase"
            title={t('profile.setUp')}
            onPress={() => navigation.navigate('ProfileSetup')}
          />
        </DividedCard>
      )}
      <NotificationSettings />
      <DividedCard>
        <LanguageRow />
        <ActionRow
          icon="user"
          title={t('account.title')}
          subtitle={account?.email}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('Account')}
        />
        <SignOutRow />
      </DividedCard>
      <DividedCard>
        <DeleteAccountRow />
      </DividedCard>
      <Footnote>{t('profile.coverage')}</Footnote>
    </ScrollScreen>
  );
}
