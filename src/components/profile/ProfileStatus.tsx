import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { ProfileCriteria } from '../../domain/api.generated';
import { createProfileInput, type ProfileForm } from '../../domain/forms';
import { describeError, describeValidationError } from '../../i18n/describeError';
import { useLocale } from '../../i18n/useLocale';
import { useProfilePreviewQuery } from '../../queries/profile';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';

function LiveCount({ criteria }: { criteria: ProfileCriteria }): ReactNode {
  const { t } = useLocale();
  const preview = useProfilePreviewQuery(criteria).data;
  if (!preview || preview.openTenderCount === 0) return null;
  const count = preview.matchingTenderCount;
  return (
    <AppText
      variant="labelStrong"
      color={count > 0 ? 'textPrimary' : 'textSecondary'}
      isCentered
      aria-live="polite"
    >
      {count > 0 ? t('profile.liveCount', { count }) : t('profile.liveCountNone')}
    </AppText>
  );
}

/** The line above the form's button: why it cannot be saved, or how many open tenders fit. */
export function ProfileStatus({ saveError }: { saveError: Error | null }): ReactNode {
  const locale = useLocale();
  const { errors } = useFormState<ProfileForm>();
  const { name, ...criteria } = useWatch({
    compute: (form: ProfileForm) => createProfileInput(form),
  });

  if (criteria.keywords.length + criteria.cpvCodes.length === 0) {
    return <FieldError message={describeValidationError(locale, errors.cpvCodes?.message)} />;
  }
  return saveError ? (
    <FieldError message={describeError(locale, saveError)} />
  ) : (
    <LiveCount criteria={criteria} />
  );
}
