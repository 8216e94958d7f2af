import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoticeItem } from '../../domain/api.generated';
import { useLocale } from '../../i18n/useLocale';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';

export function Quotation({ item }: { item: NoticeItem }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.quotation}>
      <AppText variant="label" color="textSecondary" accessibilityLanguage="pl">
        {t('explanation.quotation', { text: item.text })}
      </AppText>
      <AppText variant="label" color="textTertiary">
        {t('explanation.source', { itemNumber: item.itemNumber })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: colors.accent },
});
