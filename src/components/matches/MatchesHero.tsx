import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MatchStatus, Profile } from '../../domain/api.generated';
import { getInitials } from '../../domain/text';
import { formatNumber } from '../../i18n/formatNumbers';
import { useLocale } from '../../i18n/useLocale';
import { useProfileQuery } from '../../queries/profile';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Circle, CIRCLE_MAX_FONT_SCALE } from '../Circle';
import { Gradient } from '../Gradient';
import { Logo } from '../Logo';
import { SheetEdge } from '../SheetEdge';
import { Column, layout, Row } from '../Stack';
import { Touchable } from '../Touchable';

import { ChangesButton } from './ChangesButton';

function CompanyButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      label={profile.name}
      accessibilityHint={t('profile.edit')}
      onPress={() => navigation.navigate('ProfileEdit')}
      style={layout.shrink}
    >
      <Row>
        <Circle size={sizes.touchTarget} color="selectedFill">
          <AppText
            variant="bodyStrong"
            color="textInverse"
            maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}
          >
            {getInitials(profile.name)}
          </AppText>
        </Circle>
        <AppText variant="subtitle" numberOfLines={1} style={layout.shrink}>
          {profile.name}
        </AppText>
      </Row>
    </Touchable>
  );
}

function FreeCounter({ usedCount, limit }: { usedCount: number; limit: number }): ReactNode {
  const { t } = useLocale();
  return (
    <Row style={layout.wrap}>
      <Row gap="xxs">
        {Array.from({ length: limit }, (_, index) => (
          <Circle key={index} size={10} color={index < usedCount ? 'selectedFill' : 'outline'} />
        ))}
      </Row>
      <AppText variant="label">
        {t('matches.freeCounter', { usedCount: Math.min(usedCount, limit), limit })}
      </AppText>
    </Row>
  );
}

function DaySummary({ status }: { status: MatchStatus }): ReactNode {
  const locale = useLocale();
  const { visibleCount, checkedTenderCount, dailyLimit } = status;
  return (
    <>
      <Row style={styles.figure}>
        <AppText variant="figure">{visibleCount}</AppText>
        <Column style={layout.shrink}>
          <AppText variant="subtitle">
            {locale.t('matches.newTenders', { count: visibleCount })}
          </AppText>
          {checkedTenderCount ? (
            <AppText variant="subtitle">
              {locale.t('matches.outOfNotices', {
                count: checkedTenderCount,
                number: formatNumber(locale, checkedTenderCount),
              })}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {dailyLimit !== null && <FreeCounter usedCount={visibleCount} limit={dailyLimit} />}
    </>
  );
}

export function MatchesHero({ status }: { status: MatchStatus | undefined }): ReactNode {
  const insets = useSafeAreaInsets();
  const profile = useProfileQuery().data;
  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <Gradient shape="hero" />
      <Row style={styles.toolbar}>
        {profile ? <CompanyButton profile={profile} /> : <Logo />}
        <ChangesButton />
      </Row>
      <Column style={styles.summary}>{status && <DaySummary status={status} />}</Column>
      <SheetEdge />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.background },
  toolbar: { justifyContent: 'space-between', paddingHorizontal: spacing.md, paddingVertical: 8 },
  summary: {
    minHeight: 112,
    maxWidth: '84%',
    justifyContent: 'center',
    paddingLeft: 20,
    paddingBottom: spacing.md,
  },
  figure: { columnGap: 14 },
});
