import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { useChangeItemsQuery } from '../../queries/changes';
import { AppText } from '../AppText';
import { Circle, CIRCLE_MAX_FONT_SCALE } from '../Circle';
import { IconButton } from '../IconButton';

const BADGE_MAX_COUNT = 9;

export function ChangesButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const unreadCount = useChangeItemsQuery().data?.filter((item) => item.isUnread).length ?? 0;
  return (
    <View>
      <IconButton
        icon="bell"
        fill="surface"
        label={unreadCount > 0 ? t('changes.titleWithUnread', { unreadCount }) : t('changes.title')}
        onPress={() => navigation.navigate('Changes')}
      />
      {unreadCount > 0 && (
        <Circle aria-hidden size={20} color="highlight" style={styles.badge}>
          <AppText
            variant="caption"
            color="textInverse"
            maxFontSizeMultiplier={CIRCLE_MAX_FONT_SCALE}
          >
            {unreadCount > BADGE_MAX_COUNT ? `${BADGE_MAX_COUNT}+` : unreadCount}
          </AppText>
        </Circle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -3, right: -3, pointerEvents: 'none' },
});
