import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { ProfileForm } from '../../domain/forms';
import { KEYWORD_MAX_COUNT, KEYWORD_MAX_LENGTH } from '../../domain/inputLimits.generated';
import { addKeywords, includesKeyword } from '../../domain/keywords';
import { useLocale } from '../../i18n/useLocale';
import { AppText } from '../AppText';
import { Chip, ChipGroup } from '../Chip';
import { IconButton } from '../IconButton';
import { Column } from '../Stack';
import { TextField } from '../TextField';

import { FieldHeading } from './FieldHeading';

interface KeywordEditorProps {
  name: 'keywords' | 'excludedKeywords';
  /** Suggested keywords. One that is not accepted stays on offer. */
  proposals?: string[];
}

export function KeywordEditor({ name, proposals = [] }: KeywordEditorProps): ReactNode {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ProfileForm, typeof name>({ name });
  const { accepted, draft } = value;
  const [mode, setMode] = useState<'closed' | 'typing' | 'submitted'>(
    draft === '' ? 'closed' : 'typing',
  );

  const isErrorShown = mode === 'submitted' || fieldState.invalid;
  const error = isErrorShown ? addKeywords(accepted, draft).errors[0] : undefined;
  const openProposals =
    accepted.length < KEYWORD_MAX_COUNT
      ? proposals.filter((keyword) => !includesKeyword(accepted, keyword))
      : [];

  function submitText(text: string): void {
    const { keywords, errors } = addKeywords(accepted, text);
    // Refused keywords stay in the field, so that they can be corrected.
    onChange({ accepted: keywords, draft: errors.map(({ keyword }) => keyword).join(', ') });
    setMode(text.trim() === '' ? 'closed' : 'submitted');
  }

  function changeText(text: string): void {
    // A line break comes from a pasted list or a hardware keyboard.
    if (text.includes('\n')) return submitText(text);
    onChange({ accepted, draft: text });
    setMode('typing');
  }

  return (
    <Column gap="xs">
      <FieldHeading
        title={t(`profile.${name}.title`)}
        hint={accepted.length === 0 ? t(`profile.${name}.hint`) : undefined}
      >
        <AppText variant="label" color="textTertiary">
          {t('common.progress', { done: accepted.length, total: KEYWORD_MAX_COUNT })}
        </AppText>
      </FieldHeading>
      <ChipGroup>
        {accepted.map((keyword) => (
          <Chip
            key={keyword}
            isSelected
            label={keyword}
            trailingIcon="x"
            accessibilityLabel={t('common.removeItem', { item: keyword })}
            onPress={() =>
              onChange({ accepted: accepted.filter((other) => other !== keyword), draft })
            }
          />
        ))}
        {openProposals.map((keyword) => (
          <Chip
            key={keyword}
            icon="plus"
            label={keyword}
            accessibilityLabel={t('common.addItem', { item: keyword })}
            onPress={() => onChange({ accepted: [...accepted, keyword], draft })}
          />
        ))}
        {mode === 'closed' && (
          <Chip icon="plus" label={t(`profile.${name}.add`)} onPress={() => setMode('typing')} />
        )}
      </ChipGroup>
      {mode !== 'closed' && (
        <TextField
          ref={ref}
          isLabelHidden
          label={t(`profile.${name}.inputLabel`)}
          placeholder={t('profile.keywordPlaceholder')}
          value={draft}
          onChangeText={changeText}
          error={
            error &&
            t(`profile.keywordErrors.${error.reason}`, {
              keyword: error.keyword,
              maxLength: KEYWORD_MAX_LENGTH,
              maxCount: KEYWORD_MAX_COUNT,
            })
          }
          // A single-line input would join the lines of a pasted list.
          multiline
          numberOfLines={1}
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={() => submitText(draft)}
          trailing={
            <IconButton
              icon="plus"
              fill="transparent"
              label={t('common.add')}
              onPress={() => submitText(draft)}
            />
          }
        />
      )}
    </Column>
  );
}
