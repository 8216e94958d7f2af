import type { ReactNode } from 'react';

import type { EditOperation } from '../../domain/edits';
import { useLocale } from '../../i18n/useLocale';
import { useLoadedMatches } from '../../queries/matches';
import { useAccountRuntime, useEditQueue } from '../../runtime/contexts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { layout } from '../Stack';

function getTypedText(operation: EditOperation): string {
  if (operation.type === 'set_note') return operation.note;
  return operation.type === 'add_checklist_item' ? operation.text : '';
}

/** Reports the edits that the server refused, with their text so that it can be copied. */
export function RejectedEditsSheet(): ReactNode {
  const { t } = useLocale();
  const { editQueue } = useAccountRuntime();
  const { rejectedEdits } = useEditQueue();
  const { matches } = useLoadedMatches();
  if (rejectedEdits.length === 0) return null;

  function dismissReport(): void {
    editQueue.setState({ rejectedEdits: [] });
  }

  return (
    <Sheet title={t('rejectedEdits.title')} onClose={dismissReport}>
      <AppText color="textSecondary" style={layout.inset}>
        {t('rejectedEdits.message')}
      </AppText>
      {rejectedEdits.map(({ id, tenderId, operation }) => (
        <Card key={id} isRaised title={t(`rejectedEdits.operations.${operation.type}`)}>
          <AppText variant="label" color="textSecondary">
            {matches.find((match) => match.tenderId === tenderId)?.title ?? tenderId}
          </AppText>
          {getTypedText(operation) !== '' && (
            <AppText selectable>{getTypedText(operation)}</AppText>
          )}
        </Card>
      ))}
      <Button label={t('common.understood')} onPress={dismissReport} />
    </Sheet>
  );
}
