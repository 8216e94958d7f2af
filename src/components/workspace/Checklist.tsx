import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem, ExplanationPoint, NoticeItem } from '../../domain/api.generated';
import { CHECKLIST_MAX_COUNT, CHECKLIST_TEXT_MAX_LENGTH } from '../../domain/inputLimits.generated';
import { collapseWhitespace } from '../../domain/text';
import { useUnmountListener } from '../../hooks/useUnmountListener';
import { useLocale } from '../../i18n/useLocale';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAccountRuntime } from '../../runtime/contexts';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { CheckCircle } from '../CheckCircle';
import { IconButton } from '../IconButton';
import { Column, layout, Row } from '../Stack';
import { Quotation } from '../tender/Quotation';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';

interface ChecklistRowProps {
  tenderId: string;
  item: ChecklistItem;
  quotation: NoticeItem | null | undefined;
}

function ChecklistRow({ tenderId, item, quotation }: ChecklistRowProps): ReactNode {
  const { t } = useLocale();
  const { editSender } = useAccountRuntime();
  const [isSourceShown, setIsSourceShown] = useState(false);
  const { key, text, isChecked, isCustom } = item;
  return (
    <View>
      <Row style={styles.row}>
        <Touchable
          role="checkbox"
          label={text}
          aria-checked={isChecked}
          onPress={() =>
            editSender.enqueueEdit(tenderId, {
              type: 'check_checklist_item',
              key,
              isChecked: !isChecked,
            })
          }
          style={layout.fill}
        >
          <Row style={styles.item}>
            <CheckCircle isChecked={isChecked} />
            <AppText color={isChecked ? 'textTertiary' : 'textPrimary'} style={layout.fill}>
              {text}
            </AppText>
          </Row>
        </Touchable>
        {quotation && (
          <IconButton
            icon={isSourceShown ? 'chevron-up' : 'info'}
            fill="transparent"
            color="textTertiary"
            label={t(isSourceShown ? 'checklist.hideSource' : 'checklist.showSource', {
              item: text,
            })}
            onPress={() => setIsSourceShown(!isSourceShown)}
          />
        )}
        {isCustom && (
          <IconButton
            icon="x"
            fill="transparent"
            color="textTertiary"
            label={t('common.removeItem', { item: text })}
            onPress={() => editSender.enqueueEdit(tenderId, { type: 'remove_checklist_item', key })}
          />
        )}
      </Row>
      {quotation && isSourceShown && (
        <View style={styles.source}>
          <Quotation item={quotation} />
        </View>
      )}
    </View>
  );
}

function NewItemField({ tenderId }: { tenderId: string }): ReactNode {
  const { t } = useLocale();
  const { editSender } = useAccountRuntime();
  const { checklist } = useWorkspaceEntry(tenderId);
  const [draft, setDraft] = useState('');
  const isFull = checklist.length >= CHECKLIST_MAX_COUNT;

  function addItem(): void {
    const text = collapseWhitespace(draft);
    if (text === '' || isFull) return;
    editSender.enqueueEdit(tenderId, { type: 'add_checklist_item', key: randomUUID(), text });
    setDraft('');
  }

  // Leaving the screen must not lose a typed item.
  useUnmountListener(addItem);

  return (
    <TextField
      isLabelHidden
      label={t('checklist.newItem')}
      placeholder={t('checklist.newItem')}
      value={draft}
      onChangeText={setDraft}
      error={isFull && draft !== '' ? t('checklist.full', { maxCount: CHECKLIST_MAX_COUNT }) : null}
      maxLength={CHECKLIST_TEXT_MAX_LENGTH}
      returnKeyType="done"
      onSubmitEditing={addItem}
      trailing={
        <IconButton icon="plus" fill="transparent" label={t('common.add')} onPress={addItem} />
      }
    />
  );
}

/** `points` supplies the quotations of the items that came from the explanation. */
export function Checklist({
  tenderId,
  points,
}: {
  tenderId: string;
  points: ExplanationPoint[];
}): ReactNode {
  const { checklist } = useWorkspaceEntry(tenderId);
  return (
    <Column gap="sm">
      {checklist.length > 0 && (
        <View>
          {checklist.map((item) => (
            <ChecklistRow
              key={item.key}
              tenderId={tenderId}
              item={item}
              quotation={points.find(({ key }) => key === item.key)?.quotation}
            />
          ))}
        </View>
      )}
      <NewItemField tenderId={tenderId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  item: { columnGap: 12, paddingVertical: spacing.xs },
  source: { paddingLeft: 36, paddingBottom: spacing.sm },
});
