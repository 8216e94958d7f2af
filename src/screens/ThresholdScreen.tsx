import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip, ChipGroup } from '../components/Chip';
import { DiscardGuard } from '../components/DiscardGuard';
import { FieldError } from '../components/FieldError';
import { FormField } from '../components/FormField';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScrollScreen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { thresholdSchema } from '../domain/forms';
import { parseAmount } from '../domain/parseAmount';
import { describeError } from '../i18n/describeError';
import { formatAmount, formatNumber } from '../i18n/formatNumbers';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useChangeThreshold, useProfileQuery } from '../queries/profile';

const PRESET_AMOUNTS_PLN = [5000, 20_000, 50_000];

export function ThresholdScreen({ navigation }: ScreenProps<'Threshold'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const profile = useProfileQuery().data;
  const save = useChangeThreshold();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(thresholdSchema),
    defaultValues: { amount: profile ? formatNumber(locale, profile.smallFirmThresholdPln) : '' },
  });
  const typedAmount = parseAmount(useWatch({ control, name: 'amount' }));
  const saveThreshold = handleSubmit(({ amount }) => save.mutate(amount));

  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  return (
    <ScrollScreen
      gap="md"
      header={<ScreenHeader title={t('threshold.title')} />}
      footer={
        <>
          <FieldError message={save.error && describeError(locale, save.error)} />
          <Button label={t('common.save')} isLoading={save.isPending} onPress={saveThreshold} />
        </>
      }
    >
      <OfflineBanner />
      <AppText color="textSecondary">{t('threshold.description')}</AppText>
      <FormField
        control={control}
        name="amount"
        label={t('threshold.inputLabel')}
        inputMode="decimal"
        onSubmitEditing={() => saveThreshold()}
      />
      <ChipGroup>
        {PRESET_AMOUNTS_PLN.map((amount) => (
          <Chip
            key={amount}
            role="radio"
            label={formatAmount(locale, amount)}
            isSelected={amount === typedAmount}
            onPress={() =>
              setValue('amount', formatNumber(locale, amount), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipGroup>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !save.isSuccess} />
    </ScrollScreen>
  );
}
