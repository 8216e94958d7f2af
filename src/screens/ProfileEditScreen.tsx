import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '../components/Button';
import { DiscardGuard } from '../components/DiscardGuard';
import { OfflineBanner } from '../components/OfflineBanner';
import { CompanyNameField } from '../components/profile/CompanyNameField';
import { FieldHeading } from '../components/profile/FieldHeading';
import { ProfileStatus } from '../components/profile/ProfileStatus';
import { RegionSelector } from '../components/profile/RegionSelector';
import { TradeFields } from '../components/profile/TradeFields';
import { useProfileForm } from '../components/profile/useProfileForm';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Column } from '../components/Stack';
import { useLocale } from '../i18n/useLocale';

export function ProfileEditScreen(): ReactNode {
  const { t } = useLocale();
  const { form, hasUnsavedInput, isSaving, saveError, saveProfile } = useProfileForm();
  return (
    <FormProvider {...form}>
      <ScrollScreen
        gap="md"
        header={<ScreenHeader title={t('profile.title')} />}
        footer={
          <>
            <ProfileStatus saveError={saveError} />
            <Button label={t('common.save')} isLoading={isSaving} onPress={saveProfile} />
          </>
        }
      >
        <OfflineBanner />
        <CompanyNameField />
        <TradeFields />
        <Column gap="xs">
          <FieldHeading title={t('profile.regions')} hint={t('profile.regionsHint')} />
          <RegionSelector />
        </Column>
      </ScrollScreen>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </FormProvider>
  );
}
