import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { spacing } from '../theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout, Row } from './Stack';

interface ScreenHeaderProps {
  title?: string;
  isTitleCompact?: boolean;
  onBack?(): void;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  isTitleCompact,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        variant={isTitleCompact ? 'subtitle' : 'title'}
        role="heading"
        aria-hidden={!title}
        numberOfLines={isTitleCompact ? 1 : 2}
        style={layout.fill}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function PageHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: 12, paddingHorizontal: spacing.md, paddingVertical: 8 },
  heading: { paddingHorizontal: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
