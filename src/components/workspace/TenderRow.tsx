import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '../../domain/warsawTime';
import { getChecklistProgress, type StagedTender } from '../../domain/workspace';
import { joinDetails } from '../../i18n/describeChange';
import { formatWarsawDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors, radii, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Circle, CIRCLE_MAX_FONT_SCALE } from '../Circle';
import { ProgressBar } from '../ProgressBar';
import { Column, layout, Row } from '../Stack';
import { Touchable } from '../Touchable';

export interface StatusLine {
  text: string;
  color: ColorName;
}

interface TenderRowProps {
  tender: StagedTender;
  date: Timestamp;
  isUrgent: boolean;
  lines: StatusLine[];
  trailing?: ReactNode;
}

function DateCircle({ date, isUrgent }: Pick<TenderRowProps, 'date' | 'isUrgent'>): ReactNode {
  const locale = useLocale();
  const color = isUrgent ? 'textInverse' : 'textPrimary';
  return (
    <Circle size={52} color={isUrgent ? 'highlight' : 'surfaceRaised'}>
      <AppText
        variant="subtitle"
        color={color}
        maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}
        style={styles.day}
      >
        {formatWarsawDate(locale, date, 'day')}
      </AppText>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}>
        {formatWarsawDate(locale, date, 'monthShort')}
      </AppText>
    </Circle>
  );
}

/** A staged tender in the Workspace list or under the calendar. */
export function TenderRow({
  tender: { match, entry },
  date,
  isUrgent,
  lines,
  trailing,
}: TenderRowProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const progress = getChecklistProgress(entry.checklist);
  const hasProgress = progress.total > 0 && entry.stage !== 'submitted';
  return (
    <View style={styles.card}>
      <Touchable
        label={match.title}
        accessibilityHint={joinDetails([
          ...lines.map(({ text }) => text),
          hasProgress && t('checklist.progress', progress),
        ])}
        onPress={() => navigation.navigate('Tender', { tenderId: match.tenderId })}
        style={layout.fill}
      >
        <Row style={[styles.content, Boolean(trailing) && styles.contentWithTrailing]}>
          <DateCircle date={date} isUrgent={isUrgent} />
          <Column style={styles.details}>
            <AppText variant="subtitle" numberOfLines={2}>
              {match.title}
            </AppText>
            {lines.map(({ text, color }) => (
              <AppText key={text} variant="label" color={color} numberOfLines={2}>
                {text}
              </AppText>
            ))}
            {hasProgress && (
              <Row>
                <View style={layout.fill}>
                  <ProgressBar fraction={progress.done / progress.total} />
                </View>
                <AppText variant="label" color="textSecondary">
                  {t('common.progress', progress)}
                </AppText>
              </Row>
            )}
          </Column>
        </Row>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { columnGap: 12, padding: 14 },
  contentWithTrailing: { paddingRight: 0 },
  details: { flex: 1, gap: 2 },
  day: { fontSize: 18, marginBottom: -3 },
});
