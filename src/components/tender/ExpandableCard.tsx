import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Stack';
import { TextButton } from '../TextButton';

const PREVIEW_LINE_COUNT = 4;
const UNTRUNCATED_MAX_LENGTH = 240;

interface ExpandableCardProps {
  title: string;
  isExpandable: boolean;
  children(isComplete: boolean): ReactNode;
}

export function ExpandableCard({ title, isExpandable, children }: ExpandableCardProps): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card title={title} style={isExpandable && styles.cardWithButton}>
      <Column>
        {children(isExpanded || !isExpandable)}
        {isExpandable && (
          <TextButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'common.showLess' : 'common.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Column>
    </Card>
  );
}

export function NoticeTextCard({ title, text }: { title: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <ExpandableCard title={title} isExpandable={text.length > UNTRUNCATED_MAX_LENGTH}>
      {(isComplete) => (
        <AppText
          color="textSecondary"
          accessibilityLanguage="pl"
          numberOfLines={isComplete ? undefined : PREVIEW_LINE_COUNT}
        >
          {text}
        </AppText>
      )}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  cardWithButton: { paddingBottom: spacing.xxs },
});
