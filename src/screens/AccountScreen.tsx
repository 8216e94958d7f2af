import type { ReactNode } from 'react';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { DividedCard } from '../components/DividedList';
import { ActionRow, ListRow } from '../components/ListRow';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useAccountQuery } from '../queries/account';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useLocale();
  const query = useAccountQuery();
  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} />}>
      <AccountOfflineBanner />
      <QueryContent query={query} skeletonHeights={[124, 124]}>
        {(account) => (
          <>
            <DividedCard>
              <ListRow
                icon="mail"
                title={account.email}
                subtitle={t(account.emailVerified ? 'account.verified' : 'account.unverified')}
              />
              <ActionRow
                icon="key"
                title={t(account.hasPassword ? 'password.change' : 'password.set')}
                onPress={() => navigation.navigate('Password')}
              />
            </DividedCard>
            <Card title={t('account.id')}>
              <AppText selectable>{account.id}</AppText>
              <AppText variant="label" color="textSecondary">
                {t('account.idHint')}
              </AppText>
            </Card>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
