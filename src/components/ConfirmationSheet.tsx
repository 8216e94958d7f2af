import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { spacing } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
});
