import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../i18n/describeChange';
import { useLocale } from '../../i18n/useLocale';
import { spacing, type ColorName } from '../../theme';
import { Card } from '../Card';
import { Circle } from '../Circle';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

export interface FeedRowProps {
  tenderId: string;
  tenderTitle: string;
  message: string;
  icon: IconName;
  tone?: ColorName;
  isUnread?: boolean;
}

/** A change or a reminder. It opens its tender. */
export function FeedRow({
  tenderId,
  tenderTitle,
  message,
  icon,
  tone,
  isUnread,
}: FeedRowProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      label={joinDetails([isUnread && t('changes.unread'), message, tenderTitle])}
      onPress={() => navigation.navigate('Tender', { tenderId })}
    >
      <Card isRaised={isUnread} style={styles.card}>
        <ListRow
          icon={icon}
          iconColor={tone}
          title={message}
          subtitle={tenderTitle}
          subtitleLineCount={2}
        >
          {isUnread && <Circle size={10} color="highlight" />}
        </ListRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
