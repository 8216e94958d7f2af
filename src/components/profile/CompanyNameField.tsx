import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { ProfileForm } from '../../domain/forms';
import { COMPANY_NAME_MAX_LENGTH } from '../../domain/inputLimits.generated';
import { useLocale } from '../../i18n/useLocale';
import { FormField } from '../FormField';

export function CompanyNameField({ onSubmit }: { onSubmit?(): void }): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<ProfileForm>();
  return (
    <FormField
      control={control}
      name="name"
      label={t('profile.companyName')}
      maxLength={COMPANY_NAME_MAX_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      textContentType="organizationName"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
