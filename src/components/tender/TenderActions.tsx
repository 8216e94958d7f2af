import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Stage } from '../../domain/api.generated';
import { STAGES } from '../../domain/workspace';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useLocale } from '../../i18n/useLocale';
import { useRequestPermission } from '../../queries/notifications';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAccountRuntime } from '../../runtime/contexts';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { OptionPicker } from '../OptionPicker';
import { Row } from '../Stack';

const STAGE_OPTIONS = ['none', ...STAGES] as const;

/** The stage picker and the Explain button. */
export function TenderActions({ tenderId }: { tenderId: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { editSender } = useAccountRuntime();
  const { stage } = useWorkspaceEntry(tenderId);
  const requestPermission = useRequestPermission();
  const isNarrow = useIsNarrowLayout();

  function changeStage(option: Stage | 'none'): void {
    editSender.enqueueEdit(tenderId, {
      type: 'set_stage',
      stage: option === 'none' ? null : option,
    });
    void impactAsync(ImpactFeedbackStyle.Light);
    if (option !== 'none') void requestPermission();
  }

  return (
    <Row>
      <OptionPicker
        title={t('tender.stage')}
        options={STAGE_OPTIONS.map((value) => ({ value, label: t(`stages.${value}`) }))}
        value={stage ?? 'none'}
        onChange={changeStage}
        renderTrigger={(openPicker) => (
          <Button
            variant="outline"
            label={stage ? t(`stageTags.${stage}`) : t('tender.chooseStage')}
            accessibilityLabel={`${t('tender.stage')}: ${t(`stages.${stage ?? 'none'}`)}`}
            trailingIcon="chevron-down"
            onPress={openPicker}
            style={styles.stageButton}
          />
        )}
      />
      <Button
        icon={isNarrow ? undefined : 'zap'}
        label={t('tender.explain')}
        onPress={() => navigation.navigate('Explanation', { tenderId })}
        style={styles.explainButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stageButton: { flexShrink: 1, paddingRight: spacing.md },
  explainButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
