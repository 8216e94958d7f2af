import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Suggestion } from '../../domain/api.generated';
import { addCpvEntries } from '../../domain/cpvCodes';
import type { ProfileForm } from '../../domain/forms';
import { DESCRIPTION_MAX_LENGTH } from '../../domain/inputLimits.generated';
import { addKeywords } from '../../domain/keywords';
import { describeError } from '../../i18n/describeError';
import { useLocale } from '../../i18n/useLocale';
import { useSuggestProfile } from '../../queries/profile';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { FormField } from '../FormField';

import { CpvEditor } from './CpvEditor';
import { KeywordEditor } from './KeywordEditor';

/** The sentence with its Suggest button, the keywords, the CPV codes and the exclusions. */
export function TradeFields({ isLabelHidden }: { isLabelHidden?: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { control, getValues, setValue, setError } = useFormContext<ProfileForm>();
  const { mutate: suggestProfile, data: suggestion, error, isPending } = useSuggestProfile();

  function acceptSuggestion(proposals: Suggestion): void {
    const { keywords, cpvCodes } = getValues();
    const accepted = addKeywords(keywords.accepted, proposals.keywords.join(',')).keywords;
    setValue('keywords', { ...keywords, accepted }, { shouldDirty: true });
    setValue('cpvCodes', addCpvEntries(cpvCodes, proposals.cpvCodes), { shouldDirty: true });
  }

  function requestSuggestion(): void {
    const sentence = getValues('description').trim();
    if (sentence === '') {
      setError('description', { message: 'descriptionRequired' }, { shouldFocus: true });
      return;
    }
    Keyboard.dismiss();
    suggestProfile(sentence, { onSuccess: acceptSuggestion });
  }

  return (
    <>
      <FormField
        control={control}
        name="description"
        isLabelHidden={isLabelHidden}
        label={t('profile.description')}
        placeholder={t('profile.descriptionPlaceholder')}
        multiline
        scrollEnabled={false}
        maxLength={DESCRIPTION_MAX_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        error={error && describeError(locale, error)}
        footer={
          <View style={styles.suggest}>
            <Chip
              isHighlighted
              icon="zap"
              label={t('profile.suggest')}
              isLoading={isPending}
              onPress={requestSuggestion}
            />
          </View>
        }
        style={styles.description}
      />
      {suggestion && suggestion.keywords.length + suggestion.cpvCodes.length === 0 && (
        <Banner icon="info" message={t('profile.noSuggestions')} />
      )}
      <KeywordEditor name="keywords" proposals={suggestion?.keywords} />
      <CpvEditor proposals={suggestion?.cpvCodes} />
      <KeywordEditor name="excludedKeywords" />
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: 0 },
  suggest: { alignItems: 'flex-end', paddingHorizontal: 12, paddingBottom: spacing.xs },
});
