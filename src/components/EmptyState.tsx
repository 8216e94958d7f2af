import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { sizes, spacing } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Column gap="sm" style={[styles.container, isNarrow && styles.narrowContainer]}>
      <Circle size={52} color="surfaceRaised">
        <Icon name={icon} size={22} />
      </Circle>
      <AppText variant="subtitle" role="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {description}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.xl },
  narrowContainer: { paddingVertical: spacing.md },
  text: { maxWidth: 288 },
  action: { minHeight: sizes.touchTarget, marginTop: spacing.xxs },
});
