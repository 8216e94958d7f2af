import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { DiscardGuard } from '../components/DiscardGuard';
import { OfflineBanner } from '../components/OfflineBanner';
import { CompanyNameField } from '../components/profile/CompanyNameField';
import { ProfileStatus } from '../components/profile/ProfileStatus';
import { RegionSelector } from '../components/profile/RegionSelector';
import { TradeFields } from '../components/profile/TradeFields';
import { useProfileForm } from '../components/profile/useProfileForm';
import { ProgressBar } from '../components/ProgressBar';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';

const STEPS = [
  { name: 'company', fields: ['name'] },
  { name: 'trade', fields: ['keywords', 'excludedKeywords', 'cpvCodes'] },
  { name: 'regions', fields: ['regions'] },
] as const;

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactNode {
  const { t } = useLocale();
  const { form, hasUnsavedInput, isSaving, saveError, saveProfile } = useProfileForm();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  async function submitStep(): Promise<void> {
    if (await form.trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        key={step.name}
        gap="md"
        header={
          <ScreenHeader
            title={t('profile.title')}
            onBack={() => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : navigation.popTo('Tabs'))}
          >
            <AppText variant="label" color="textSecondary">
              {t('profile.step', { number: stepIndex + 1, total: STEPS.length })}
            </AppText>
          </ScreenHeader>
        }
        footer={
          <>
            {step.name !== 'company' && <ProfileStatus saveError={saveError} />}
            <Button
              label={t(isLastStep ? 'profile.finish' : 'common.next')}
              isLoading={isSaving}
              onPress={isLastStep ? saveProfile : submitStep}
            />
          </>
        }
      >
        <ProgressBar fraction={(stepIndex + 1) / STEPS.length} />
        <OfflineBanner />
        <AppText variant="heading" role="heading">
          {t(`profile.questions.${step.name}`)}
        </AppText>
        {step.name === 'company' && (
          <>
            <CompanyNameField onSubmit={submitStep} />
            <Card icon="info" title={t('profile.coverageTitle')}>
              <AppText color="textSecondary">{t('profile.coverage')}</AppText>
            </Card>
          </>
        )}
        {step.name === 'trade' && <TradeFields isLabelHidden />}
        {step.name === 'regions' && (
          <>
            <AppText color="textSecondary">{t('profile.regionsHint')}</AppText>
            <RegionSelector />
          </>
        )}
      </ScrollScreen>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </FormProvider>
  );
}
