import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ChangeSummary } from '../../domain/api.generated';
import { getCountdown, type Countdown } from '../../domain/countdown';
import type { StagedTender } from '../../domain/workspace';
import { describeChange, joinDetails } from '../../i18n/describeChange';
import { formatCountdown, formatWarsawTime } from '../../i18n/formatDates';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CHANGE_APPEARANCES } from '../changes/changeAppearances';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

import { TenderRow, type StatusLine } from './TenderRow';

function describeDeadline(
  locale: Locale,
  { match, entry }: StagedTender,
  countdown: Countdown,
): StatusLine {
  const { t } = locale;
  if (entry.stage === 'submitted' && !match.isCancelled)
    return { text: t('workspace.awaitingResult'), color: 'textSecondary' };
  const countdownText = formatCountdown(locale, countdown);
  if (countdown.state !== 'open') return { text: countdownText, color: 'textSecondary' };
  const timeLeft = t('workspace.timeLeft', { countdown: countdownText });
  return countdown.isUrgent
    ? { text: `${timeLeft}, ${formatWarsawTime(locale, match.deadlineAt)}`, color: 'highlight' }
    : { text: joinDetails([timeLeft, match.authorityName]), color: 'textSecondary' };
}

interface StageRowProps {
  tender: StagedTender;
  latestChange: ChangeSummary | undefined;
  now: number;
  onClear(): void;
}

export function StageRow({ tender, latestChange, now, onClear }: StageRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const countdown = getCountdown(tender.match, now);

  const lines: StatusLine[] = [];
  const hasOutcome =
    latestChange?.kind === 'cancelled' || latestChange?.kind === 'result_published';
  if (countdown.state === 'open' || !hasOutcome)
    lines.push(describeDeadline(locale, tender, countdown));
  if (latestChange)
    lines.push({
      text: describeChange(locale, latestChange),
      color: CHANGE_APPEARANCES[latestChange.kind].tone,
    });

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        // Screen readers use the row's own button.
        <View aria-hidden>
          <Touchable
            label={t('workspace.clearStage')}
            onPress={() => {
              swipeable.close();
              onClear();
            }}
            style={styles.action}
          >
            <Icon name="x-circle" />
            <AppText variant="label" isCentered maxFontSizeMultiplier={1.3}>
              {t('workspace.clearStage')}
            </AppText>
          </Touchable>
        </View>
      )}
    >
      <TenderRow
        tender={tender}
        date={tender.match.deadlineAt}
        isUrgent={countdown.isUrgent && tender.entry.stage !== 'submitted'}
        lines={lines}
        trailing={
          <IconButton
            icon="x"
            fill="transparent"
            color="textTertiary"
            label={`${t('workspace.clearStage')}: ${tender.match.title}`}
            onPress={onClear}
          />
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    width: 88,
    alignItems: 'center',
    gap: spacing.xxs,
    marginLeft: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.destructiveFill,
  },
});
