import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MatchSummary } from '../../domain/api.generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { formatDeadline } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAccountRuntime, useAppRuntime } from '../../runtime/contexts';
import { IconButton } from '../IconButton';

export function ShareButton({
  match,
  noticeUrl,
}: {
  match: MatchSummary;
  noticeUrl: string | undefined;
}): ReactNode {
  const locale = useLocale();
  const { linkOpener } = useAppRuntime().services;
  const showError = useErrorToast();

  function shareTender(): void {
    const deadline = formatDeadline(locale, match.deadlineAt, 'full');
    const lines = [
      match.title,
      match.authorityName,
      `${locale.t('tender.deadline')}: ${deadline}`,
      noticeUrl,
    ];
    linkOpener.shareText(lines.filter(Boolean).join('\n')).catch(showError);
  }

  return <IconButton icon="share" label={locale.t('tender.share')} onPress={shareTender} />;
}

export function DismissButton({ tenderId }: { tenderId: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { showToast } = useAppRuntime();
  const { editSender } = useAccountRuntime();
  const { isDismissed } = useWorkspaceEntry(tenderId);

  function restoreMatch(): void {
    editSender.enqueueEdit(tenderId, { type: 'set_dismissed', isDismissed: false });
  }

  function dismissMatch(): void {
    editSender.enqueueEdit(tenderId, { type: 'set_dismissed', isDismissed: true });
    showToast({
      message: t('dismissed.confirmation'),
      action: { label: t('common.undo'), onPress: restoreMatch },
    });
    navigation.goBack();
  }

  return isDismissed ? (
    <IconButton
      icon="eye"
      color="highlight"
      label={t('dismissed.restore')}
      onPress={restoreMatch}
    />
  ) : (
    <IconButton icon="eye-off" label={t('dismissed.dismiss')} onPress={dismissMatch} />
  );
}
