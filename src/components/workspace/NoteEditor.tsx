import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { NOTE_MAX_LENGTH } from '../../domain/inputLimits.generated';
import { formatNumber } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layout, Row } from '../Stack';
import { AppTextInput } from '../TextField';

import { useNoteDraft } from './useNoteDraft';

const SAVE_INDICATORS = {
  saving: { icon: 'more-horizontal', color: 'textSecondary' },
  queued: { icon: 'cloud-off', color: 'highlight' },
  saved: { icon: 'check', color: 'success' },
} as const;

export function NoteEditor({ tenderId }: { tenderId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { text, saveState, changeText, saveText } = useNoteDraft(tenderId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { icon, color } = SAVE_INDICATORS[saveState];
  const maxLength = formatNumber(locale, NOTE_MAX_LENGTH);
  return (
    <>
      <AppTextInput
        multiline
        label={t('note.inputLabel')}
        placeholder={t('note.placeholder')}
        value={text}
        onChangeText={changeText}
        maxLength={NOTE_MAX_LENGTH}
        autoFocus={text === ''}
        style={styles.input}
      />
      {text.length >= NOTE_MAX_LENGTH && (
        <FieldError message={t('note.limitReached', { maxLength })} />
      )}
      <Row style={styles.statusRow}>
        <Row gap="xs" style={layout.fill}>
          {(text !== '' || saveState !== 'saved') && (
            <>
              <Icon name={icon} size={15} color={color} />
              <AppText variant="label" color={color} style={layout.shrink}>
                {t(`note.saveStates.${saveState}`)}
              </AppText>
            </>
          )}
        </Row>
        <AppText variant="label" color="textTertiary">
          {formatNumber(locale, text.length)} / {maxLength}
        </AppText>
        {text !== '' && (
          <IconButton
            icon="trash-2"
            label={t('note.delete')}
            onPress={() => {
              Keyboard.dismiss();
              setIsConfirmingDeletion(true);
            }}
          />
        )}
      </Row>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          isDestructive
          title={t('note.deleteTitle')}
          message={t('note.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            saveText('');
            setIsConfirmingDeletion(false);
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    padding: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  statusRow: { minHeight: sizes.touchTarget, paddingLeft: spacing.xxs },
});
