import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stack';

interface CardProps {
  title?: string;
  icon?: IconName;
  caption?: string;
  /** A raised card lies on a sheet, whose colour is that of a plain card. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, caption, isRaised, style, children }: CardProps): ReactNode {
  return (
    <View style={[styles.card, isRaised && styles.raised, style]}>
      {title !== undefined && (
        <Row>
          {icon && <Icon name={icon} size={18} color="highlight" />}
          <AppText variant="subtitle" role="heading" style={layout.fill}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="label" color="textSecondary">
              {caption}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  raised: { backgroundColor: colors.surfaceRaised },
});
