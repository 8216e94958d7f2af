import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchSummary, Stage } from '../../domain/api.generated';
import { getCountdown } from '../../domain/countdown';
import { getFirstClause } from '../../domain/text';
import { joinDetails } from '../../i18n/describeChange';
import { formatCountdown } from '../../i18n/formatDates';
import { formatAmount } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

import { MatchCardLayout } from './MatchCardLayout';

interface MatchCardProps {
  match: MatchSummary;
  stage: Stage | null;
  isOpened: boolean;
  now: number;
}

export const MatchCard = memo(function MatchCard({
  match,
  stage,
  isOpened,
  now,
}: MatchCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { tenderId, title, authorityName, reason, score, valuePln } = match;

  const countdown = getCountdown(match, now);
  const countdownText = formatCountdown(locale, countdown);
  const valueText =
    valuePln === null ? t('matches.valueNotStated') : formatAmount(locale, valuePln);
  const stageText = stage && t(`stageTags.${stage}`);
  const newText = !stage && !isOpened && countdown.state === 'open' ? t('matches.new') : null;

  return (
    <Touchable
      label={title}
      accessibilityHint={joinDetails([
        newText,
        authorityName,
        t('matches.score', { score }),
        countdownText,
        valueText,
        stageText,
        reason,
      ])}
      testID="match-card"
      onPress={() => navigation.navigate('Tender', { tenderId })}
    >
      <MatchCardLayout
        score={score}
        title={title}
        authorityName={authorityName}
        reason={getFirstClause(reason)}
        isDimmed={countdown.state !== 'open'}
      >
        <Tag
          icon="clock"
          text={countdownText}
          color={countdown.isUrgent ? 'highlight' : 'textPrimary'}
        />
        <Tag text={valueText} color={valuePln === null ? 'textSecondary' : 'textPrimary'} />
        {stageText !== null && (
          <View style={styles.status}>
            <Tag text={stageText} color="textInverse" fill="selectedFill" />
          </View>
        )}
        {newText !== null && (
          <View style={styles.status}>
            <Tag text={newText} color="textInverse" fill="highlight" />
          </View>
        )}
      </MatchCardLayout>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  status: { marginLeft: 'auto', maxWidth: '100%' },
});
