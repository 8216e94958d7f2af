import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { TenderDetail, TenderExplanation } from '../../domain/api.generated';
import { getChecklistProgress } from '../../domain/workspace';
import { useLocale } from '../../i18n/useLocale';
import { useExplanationQuery } from '../../queries/tenders';
import { useWorkspaceEntry } from '../../queries/workspace';
import { hasErrorCode } from '../../services/api/errors';
import { motion, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Footnote } from '../Footnote';
import { Skeleton } from '../Skeleton';
import { Column } from '../Stack';
import { Checklist } from '../workspace/Checklist';

import { Quotation } from './Quotation';

export const EXPLANATION_SKELETON_HEIGHTS = [120, 210, 160];

function ExplanationSections({
  tenderId,
  explanation,
}: {
  tenderId: string;
  explanation: TenderExplanation;
}): ReactNode {
  const { t } = useLocale();
  const { checklist } = useWorkspaceEntry(tenderId);
  return (
    <Animated.View entering={FadeIn.duration(motion.entranceMs)} style={styles.sections}>
      <Card isRaised icon="map" title={t('explanation.scope')}>
        <AppText color="textSecondary">{explanation.scope}</AppText>
      </Card>
      <Card
        isRaised
        icon="clipboard"
        title={t('explanation.prepare')}
        caption={t('common.progress', getChecklistProgress(checklist))}
      >
        <Checklist tenderId={tenderId} points={explanation.prepare} />
      </Card>
      <Card isRaised icon="alert-triangle" title={t('explanation.risks')}>
        {explanation.risks.map(({ key, text, quotation }) => (
          <Column key={key} gap="xs" style={styles.risk}>
            <AppText>{text}</AppText>
            {quotation && <Quotation item={quotation} />}
          </Column>
        ))}
        {explanation.risks.length === 0 && (
          <AppText color="textSecondary">{t('explanation.noRisks')}</AppText>
        )}
      </Card>
      <Footnote>{t('explanation.disclaimer')}</Footnote>
    </Animated.View>
  );
}

export function ExplanationContent({
  tender,
  onClose,
}: {
  tender: TenderDetail;
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const { data: explanation, error, refetch } = useExplanationQuery(tender);

  if (explanation)
    return <ExplanationSections tenderId={tender.tenderId} explanation={explanation} />;
  if (!error) return <Skeleton heights={EXPLANATION_SKELETON_HEIGHTS} />;
  if (hasErrorCode(error, 'explanation_limit_reached')) {
    return (
      <EmptyState
        icon="lock"
        title={t('explanation.limitReached')}
        description={t('explanation.limitHint')}
        action={{ label: t('tender.back'), onPress: onClose }}
      />
    );
  }
  return (
    <EmptyState
      icon="zap-off"
      title={t('explanation.unavailable')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  risk: { paddingBottom: spacing.xs },
  sections: { gap: spacing.xs },
});
